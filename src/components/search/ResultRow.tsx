import type { ReactElement } from 'react';
import type { Coordinate } from '../../utils/geodesy';
import { Card } from '../common/Card';
import { DirectionLabel } from '../common/DirectionLabel';
import type { IconName } from '../common/Icon';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** With both, the row shows the distance and direction. */
  from?: Coordinate | null;
  to?: Coordinate;
  isCenter?: boolean;
  onPress(): void;
}

export function ResultRow({ icon, from, to, isCenter, ...rowProps }: Props): ReactElement {
  return (
    <Card>
      <ListRow
        {...rowProps}
        leading={<IconBadge icon={icon} />}
        trailing={from && to && <DirectionLabel from={from} to={to} isCenter={isCenter} />}
      />
    </Card>
  );
}
