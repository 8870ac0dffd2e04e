import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { filterPoints, sortByDistance } from '../../../domain/pointList';
import type { Waypoint } from '../../../domain/route';
import { createWaypoint } from '../../../domain/routeDraft';
import { useAppStore, useStores } from '../../../hooks/useAppStore';
import { useLocationStatus } from '../../../hooks/useLocationStatus';
import { SPACING } from '../../../styles/theme';
import type { Coordinate } from '../../../utils/geodesy';
import { AppText } from '../../common/AppText';
import { DirectionLabel } from '../../common/DirectionLabel';
import { IconBadge } from '../../common/IconBadge';
import { ListRow } from '../../common/ListRow';
import { SearchField } from '../../common/SearchField';
import { Sheet } from '../../common/Sheet';
import { Column } from '../../common/Stack';
import { CATEGORY_ICONS } from '../../points/categoryIcons';

const MAX_ROW_COUNT = 20;

interface Props {
  /** Saved points are listed by their distance from here. */
  origin: Coordinate;
  onAdd(waypoint: Waypoint): void;
  onClose(): void;
}

export function AddWaypointSheet({ origin, onAdd, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { location } = useStores();
  const hasFix = useLocationStatus() === 'ready';
  const points = useAppStore('points', state => state.points);
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => sortByDistance(filterPoints(points, { query, category: null }), origin),
    [origin, points, query],
  );

  function addWaypoint(coordinate: Coordinate | null, point?: { id: string; name: string }): void {
    onClose();
    if (coordinate) {
      onAdd(createWaypoint(coordinate, point));
    }
  }

  return (
    <Sheet title={t('routes.builder.addWaypoint')} onClose={onClose}>
      {/* Above the keyboard, a short screen has room for this row or for a match. */}
      {query === '' && (
        <ListRow
          title={t('routes.builder.addAtPosition')}
          leading={<IconBadge icon="crosshairs-gps" />}
          isDisabled={!hasFix}
          onPress={() => addWaypoint(location.getState().fix)}
        />
      )}
      {points.length > 0 && (
        <Column style={styles.inset}>
          <SearchField
            label={t('routes.builder.searchPoints')}
            value={query}
            onChangeText={setQuery}
          />
        </Column>
      )}
      {matches.slice(0, MAX_ROW_COUNT).map(point => (
        <ListRow
          key={point.id}
          title={point.name}
          leading={<IconBadge icon={CATEGORY_ICONS[point.category]} />}
          trailing={<DirectionLabel from={origin} to={point} />}
          onPress={() => addWaypoint(point, point)}
        />
      ))}
      {(matches.length === 0 || matches.length > MAX_ROW_COUNT) && (
        <AppText variant="label" color="onSurfaceVariant" isCentered style={styles.inset}>
          {t(matches.length === 0 ? 'routes.builder.noPoints' : 'routes.builder.morePoints')}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
