import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  submitLabel?: string;
  cancelLabel?: string;
  isSubmitting?: boolean;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

/** A dialog around fields, with Cancel and Save by default. */
export function FormDialog({
  submitLabel,
  cancelLabel,
  isSubmitting,
  onSubmit,
  ...dialogProps
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      buttons={
        <>
          <Button
            isFlexible
            variant="outlined"
            label={cancelLabel ?? t('common.cancel')}
            onPress={dialogProps.onClose}
          />
          <Button
            isFlexible
            label={submitLabel ?? t('common.save')}
            isLoading={isSubmitting}
            onPress={onSubmit}
          />
        </>
      }
    />
  );
}
