import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress(): void;
  isDisabled?: boolean;
}

/** A row in Settings or a sheet that opens something else. */
export function LinkRow({ icon, ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<Icon name={icon} color="primaryStrong" />}
      trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
    />
  );
}
