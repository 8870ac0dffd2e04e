import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { nameFormSchema } from '../../domain/buddies/forms';
import { useServerAction } from '../../hooks/useServerAction';
import { FormDialog } from '../common/FormDialog';
import { FormTextField } from '../common/FormTextField';
import type { TextFieldProps } from '../common/TextField';
import { ErrorBanner } from './ErrorBanner';

interface Props {
  title: string;
  submitLabel: string;
  field: Pick<TextFieldProps, 'label' | 'hint' | 'autoCapitalize' | 'autoCorrect'>;
  /** A name by default. */
  schema?: typeof nameFormSchema;
  initialText?: string;
  onSubmit(text: string): Promise<void>;
  onClose(): void;
}

/** Sends one line of text to the server, and keeps what was typed if that fails. */
export function ServerTextDialog({
  title,
  submitLabel,
  field,
  schema = nameFormSchema,
  initialText = '',
  onSubmit,
  onClose,
}: Props): ReactElement {
  const { isRunning, errorMessage, runAction } = useServerAction();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { text: initialText },
  });
  const submitForm = handleSubmit(({ text }) => runAction(() => onSubmit(text).then(onClose)));
  return (
    <FormDialog
      title={title}
      onClose={onClose}
      submitLabel={submitLabel}
      isSubmitting={isRunning}
      onSubmit={submitForm}
    >
      <FormTextField
        {...field}
        control={control}
        name="text"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner message={errorMessage} />
    </FormDialog>
  );
}
