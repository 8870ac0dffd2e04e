import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '../../domain/point';
import { useAppStore } from '../../hooks/useAppStore';
import type { Coordinate } from '../../utils/geodesy';
import { Card } from '../common/Card';
import { DirectionLabel } from '../common/DirectionLabel';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { CATEGORY_ICONS } from './categoryIcons';

interface Props {
  point: Point;
  origin: Coordinate | null;
  onPress(): void;
  onDeleteRequest(): void;
}

export function PointRow({ point, origin, onPress, onDeleteRequest }: Props): ReactElement {
  const { t } = useTranslation();
  const suitsWind = useAppStore(
    'wind',
    ({ wind }) =>
      wind !== null &&
      point.category === 'stand' &&
      point.preferredWindDirections.includes(wind.direction),
  );
  return (
    <SwipeToDelete key={point.id} name={point.name} onDeleteRequest={onDeleteRequest}>
      <Card>
        <ListRow
          title={point.name}
          subtitle={[
            t(`points.categories.${point.category}`),
            suitsWind && t('wind.suitsWind'),
            point.notes,
          ]
            .filter(Boolean)
            .join(' · ')}
          subtitleLineCount={1}
          leading={
            suitsWind ? (
              <IconBadge icon="weather-windy" color="onPrimary" fill="primary" />
            ) : (
              <IconBadge icon={CATEGORY_ICONS[point.category]} />
            )
          }
          trailing={origin && <DirectionLabel from={origin} to={point} />}
          onPress={onPress}
        />
      </Card>
    </SwipeToDelete>
  );
}
