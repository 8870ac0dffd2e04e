import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Aligns the row with neighbors that lead with an IconBadge. */
  hasBadge?: boolean;
  isDestructive?: boolean;
  onPress(): void;
  isDisabled?: boolean;
}

/** A row in Settings or a sheet that opens something else. */
export function LinkRow({ icon, hasBadge, isDestructive, ...rowProps }: Props): ReactElement {
  const color = isDestructive ? 'error' : 'primaryStrong';
  return (
    <ListRow
      {...rowProps}
      leading={hasBadge ? <IconBadge icon={icon} /> : <Icon name={icon} color={color} />}
      trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
    />
  );
}
