import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AreaListEntry } from '../../domain/pointList';
import { useFormatters } from '../../hooks/useFormatters';
import { useShowArea } from '../../hooks/useShowArea';
import { measureArea } from '../../utils/formatArea';
import { formatMeasurement } from '../../utils/formatDistance';
import type { Coordinate } from '../../utils/geodesy';
import { Card } from '../common/Card';
import { DirectionLabel } from '../common/DirectionLabel';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { AREA_ICON } from './areaIcon';

interface Props {
  area: AreaListEntry;
  origin: Coordinate | null;
  onDeleteRequest(): void;
}

export function AreaRow({ area, origin, onDeleteRequest }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useFormatters();
  const showArea = useShowArea();
  const details = [t('areas.area'), formatMeasurement(measureArea(area.areaM2, units)), area.notes];
  return (
    <SwipeToDelete key={area.id} name={area.name} onDeleteRequest={onDeleteRequest}>
      <Card>
        <ListRow
          title={area.name}
          subtitle={details.filter(Boolean).join(' · ')}
          subtitleLineCount={1}
          leading={<IconBadge icon={AREA_ICON} />}
          trailing={origin && <DirectionLabel from={origin} to={area} isCenter />}
          onPress={() => showArea(area)}
        />
      </Card>
    </SwipeToDelete>
  );
}
