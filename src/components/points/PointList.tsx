import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '../../domain/point';
import { filterPoints, sortByDistance, type PointFilter } from '../../domain/pointList';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { useListOrigin } from '../../hooks/useListOrigin';
import { useOpenMap } from '../../hooks/useOpenMap';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { DeletePointDialog } from './DeletePointDialog';
import { PointFilterBar } from './PointFilterBar';
import { PointRow } from './PointRow';

const NO_FILTER: PointFilter = { query: '', category: null };

export function PointList(): ReactElement {
  const { t } = useTranslation();
  const { map } = useStores();
  const openMap = useOpenMap();
  const origin = useListOrigin();
  const points = useAppStore('points', state => state.points);
  const [filter, setFilter] = useState(NO_FILTER);
  const [pointToDelete, setPointToDelete] = useState<Point | null>(null);
  const sortedPoints = useMemo(() => sortByDistance(points, origin), [origin, points]);
  const visiblePoints = useMemo(() => filterPoints(sortedPoints, filter), [filter, sortedPoints]);

  function showPoint(point: Point): void {
    map.getState().setSelection({ kind: 'point', id: point.id });
    map.getState().centerOn(point);
    openMap();
  }

  if (points.length === 0) {
    return (
      <EmptyState
        icon="binoculars"
        message={t('points.empty')}
        action={{ label: t('points.openMap'), icon: 'map-outline', onPress: openMap }}
      />
    );
  }
  return (
    <>
      <PointFilterBar filter={filter} totalCount={points.length} onChange={setFilter} />
      {visiblePoints.length === 0 ? (
        <EmptyState
          icon="magnify"
          message={t('points.noMatches')}
          action={{ label: t('points.showAll'), onPress: () => setFilter(NO_FILTER) }}
        />
      ) : (
        <CardList
          data={visiblePoints}
          renderItem={({ item }) => (
            <PointRow
              point={item}
              origin={origin}
              onPress={() => showPoint(item)}
              onDeleteRequest={() => setPointToDelete(item)}
            />
          )}
        />
      )}
      {pointToDelete && (
        <DeletePointDialog point={pointToDelete} onClose={() => setPointToDelete(null)} />
      )}
    </>
  );
}
