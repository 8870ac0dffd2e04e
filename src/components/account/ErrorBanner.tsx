import type { ReactElement } from 'react';
import { Banner } from '../common/Banner';

export function ErrorBanner({ message }: { message: string | null }): ReactElement | null {
  return message === null ? null : (
    <Banner icon="alert-circle-outline" tone="error" message={message} />
  );
}
