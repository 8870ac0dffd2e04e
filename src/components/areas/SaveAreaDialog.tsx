import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import type { Area } from '../../domain/area';
import { nameSchema } from '../../domain/name';
import { FormDialog } from '../common/FormDialog';
import { FormTextField } from '../common/FormTextField';

const formSchema = object({ name: nameSchema, notes: string().trim().defined() });

interface Props {
  savedArea: Area | undefined;
  /** Returns whether the area was saved. After a failure the dialog keeps what was typed. */
  onSave(values: Pick<Area, 'name' | 'notes'>): boolean;
  onClose(): void;
}

export function SaveAreaDialog({ savedArea, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { name: savedArea?.name ?? '', notes: savedArea?.notes ?? '' },
  });
  const submitForm = handleSubmit(({ name, notes }) =>
    onSave({ name, notes: notes || null })
      ? onClose()
      : setError('name', { message: 'common.saveFailed' }),
  );
  return (
    <FormDialog
      title={t('areas.editor.saveTitle')}
      onClose={onClose}
      cancelLabel={t('common.back')}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoFocus={!savedArea}
      />
      <FormTextField control={control} name="notes" label={t('points.form.notes')} multiline />
    </FormDialog>
  );
}
