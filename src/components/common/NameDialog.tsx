import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { nameSchema } from '../../domain/name';
import { FormDialog } from './FormDialog';
import { FormTextField } from './FormTextField';

const formSchema = object({ name: nameSchema });

interface Props {
  title: string;
  initialName: string;
  /** Returns whether the name was saved. After a failure the dialog stays open with what was typed. */
  onSave(name: string): boolean;
  onClose(): void;
}

export function NameDialog({ title, initialName, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const submitForm = handleSubmit(({ name }) =>
    onSave(name) ? onClose() : setError('name', { message: 'common.saveFailed' }),
  );
  return (
    <FormDialog title={title} onClose={onClose} onSubmit={submitForm}>
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
      />
    </FormDialog>
  );
}
