import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createAreaListEntry,
  filterPoints,
  sortByDistance,
  sortNewestFirst,
  type PointFilter,
  type PointListEntry,
} from '../../domain/pointList';
import { useAppStore } from '../../hooks/useAppStore';
import { useListOrigin } from '../../hooks/useListOrigin';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import { AreaRow } from '../areas/AreaRow';
import { DeleteAreaDialog } from '../areas/DeleteAreaDialog';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { DeletePointDialog } from './DeletePointDialog';
import { PointFilterBar } from './PointFilterBar';
import { PointRow } from './PointRow';

const NO_FILTER: PointFilter = { query: '', category: null };

export function PointList(): ReactElement {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const navigation = useNavigation();
  const origin = useListOrigin();
  const points = useAppStore('points', state => state.points);
  const areas = useAppStore('areas', state => state.areas);
  const entries = useMemo(() => [...points, ...areas.map(createAreaListEntry)], [areas, points]);
  const [filter, setFilter] = useState(NO_FILTER);
  const [entryToDelete, setEntryToDelete] = useState<PointListEntry | null>(null);
  const sortedEntries = useMemo(
    () => (origin ? sortByDistance(entries, origin) : sortNewestFirst(entries)),
    [entries, origin],
  );
  const visibleEntries = useMemo(
    () => filterPoints(sortedEntries, filter),
    [filter, sortedEntries],
  );

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="binoculars"
        message={t('points.empty')}
        action={{
          label: t('points.openMap'),
          icon: 'map-outline',
          onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
        }}
      />
    );
  }
  return (
    <>
      <PointFilterBar filter={filter} totalCount={entries.length} onChange={setFilter} />
      {visibleEntries.length === 0 ? (
        <EmptyState
          icon="magnify"
          title={t('points.noMatchesTitle')}
          message={t('points.noMatches')}
          action={{ label: t('points.showAll'), onPress: () => setFilter(NO_FILTER) }}
        />
      ) : (
        <CardList
          data={visibleEntries}
          renderItem={({ item }) =>
            item.category === 'area' ? (
              <AreaRow area={item} origin={origin} onDeleteRequest={() => setEntryToDelete(item)} />
            ) : (
              <PointRow
                point={item}
                origin={origin}
                onPress={() => showOnMap({ kind: 'point', id: item.id }, item)}
                onDeleteRequest={() => setEntryToDelete(item)}
              />
            )
          }
        />
      )}
      {entryToDelete?.category === 'area' && (
        <DeleteAreaDialog area={entryToDelete} onClose={() => setEntryToDelete(null)} />
      )}
      {entryToDelete && entryToDelete.category !== 'area' && (
        <DeletePointDialog point={entryToDelete} onClose={() => setEntryToDelete(null)} />
      )}
    </>
  );
}
