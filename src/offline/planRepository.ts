import type { ItemKind } from '../domain/item';
import type { DeviceItems, PlanItem, PlanMerge } from '../domain/planMerge';
import type { Database } from '../interfaces/Database';
import { deleteArea } from './areaRepository';
import { listItemRevisions, prepareItemWrite } from './itemRepository';
import { deletePoint } from './pointRepository';
import { deleteRoute } from './routeRepository';
import { runInTransaction } from './runInTransaction';
import { deleteTrack } from './trackRepository';

const DELETE_FUNCTIONS: Record<ItemKind, (database: Database, id: string) => void> = {
  point: deletePoint,
  area: deleteArea,
  route: deleteRoute,
  track: deleteTrack,
};

export function readDeviceItems(database: Database): Omit<DeviceItems, 'navigationTargetId'> {
  return {
    storedRevisions: listItemRevisions(database),
    planItems: database.selectRows<PlanItem>('SELECT * FROM plan_items'),
    waypointLinks: database.selectRows<DeviceItems['waypointLinks'][number]>(
      'SELECT routeId, pointId FROM route_waypoints WHERE pointId IS NOT NULL',
    ),
  };
}

export function savePlanMerge(database: Database, planId: string, merge: PlanMerge): void {
  runInTransaction(database, () => {
    merge.plannedItems.forEach(({ item }) => prepareItemWrite(database, item)());
    merge.removedItems.forEach(({ kind, id }) => DELETE_FUNCTIONS[kind](database, id));
    database.runStatement('DELETE FROM plan_items WHERE planId = ?', [planId]);
    for (const { kind, id, updatedAt } of merge.planItems) {
      database.runStatement(
        'INSERT INTO plan_items (kind, id, planId, updatedAt) VALUES (?, ?, ?, ?)',
        [kind, id, planId, updatedAt],
      );
    }
    // Other plans that hold the same items must not take this write for an edit.
    database.runStatement(
      `UPDATE plan_items AS other SET updatedAt = merged.updatedAt FROM plan_items AS merged
       WHERE merged.planId = ? AND other.planId <> merged.planId
         AND other.kind = merged.kind AND other.id = merged.id`,
      [planId],
    );
  });
}
