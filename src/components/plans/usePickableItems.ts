import { useMemo } from 'react';
import type { ItemReference } from '../../domain/item';
import type { PointCategory } from '../../domain/point';
import { useAppStore } from '../../hooks/useAppStore';
import { normalizeSearchText } from '../../utils/normalizeSearchText';

export const PLAN_ITEM_KINDS = ['point', 'route', 'area'] as const;

export interface PickableItem extends ItemReference {
  name: string;
  notes: string | null;
  category?: PointCategory;
  searchText: string;
}

/** The hunter's points, routes and areas, the last changed first. */
export function usePickableItems(): PickableItem[] {
  const points = useAppStore('points', state => state.points);
  const routes = useAppStore('routes', state => state.routes);
  const areas = useAppStore('areas', state => state.areas);
  return useMemo(() => {
    const recordsByKind = { point: points, route: routes, area: areas };
    return PLAN_ITEM_KINDS.flatMap(kind =>
      recordsByKind[kind].map(record => ({
        ...record,
        kind,
        searchText: normalizeSearchText(record.name),
      })),
    ).sort((a, b) => b.updatedAt - a.updatedAt);
  }, [areas, points, routes]);
}
