import type { GpsFileContent } from './gpsFile/convertFeatures';
import { type ImportPlan, planImport } from './importPlan';
import type { ItemReference, ItemRevision } from './item';

/** An item that a plan put on this device, with the `updatedAt` that a plan last wrote. */
export interface PlanItem extends ItemRevision {
  planId: string;
}

export interface DeviceItems {
  storedRevisions: ItemRevision[];
  planItems: PlanItem[];
  /** Each saved point that is a waypoint of a saved route. */
  waypointLinks: { routeId: string; pointId: string }[];
  navigationTargetId: string | undefined;
}

export interface PlanMerge extends ImportPlan {
  /** What an earlier version added and this one dropped. */
  removedItems: ItemReference[];
  /** The plan's items after the merge. The hunter's own records are never among them. */
  planItems: ItemRevision[];
}

function getKey({ kind, id }: ItemReference): string {
  return `${kind}/${id}`;
}

/** An item that the hunter has edited since a plan wrote it is the hunter's own. */
function selectUneditedItems({ planItems, storedRevisions }: DeviceItems): PlanItem[] {
  const timesByKey = new Map(storedRevisions.map(stored => [getKey(stored), stored.updatedAt]));
  return planItems.filter(item => timesByKey.get(getKey(item)) === item.updatedAt);
}

/** Of the `droppedItems`, those that no other plan, route or navigation needs. */
function selectRemovableItems(droppedItems: PlanItem[], device: DeviceItems): ItemReference[] {
  const otherPlanKeys = new Set(
    device.planItems.filter(({ planId }) => planId !== droppedItems[0]?.planId).map(getKey),
  );
  const candidates = droppedItems.filter(
    item => !otherPlanKeys.has(getKey(item)) && item.id !== device.navigationTargetId,
  );
  const candidateIds = new Set(candidates.map(({ id }) => id));
  const waypointIds = new Set(
    device.waypointLinks.filter(link => !candidateIds.has(link.routeId)).map(link => link.pointId),
  );
  return candidates.filter(({ id }) => !waypointIds.has(id));
}

/** Like an import, except that it changes and removes only what plans added and nobody edited here. */
export function mergePlan(planId: string, content: GpsFileContent, device: DeviceItems): PlanMerge {
  const uneditedItems = selectUneditedItems(device);
  const uneditedByKey = new Map<string, ItemRevision>(
    uneditedItems.map(item => [getKey(item), item]),
  );
  const imported = planImport(content, device.storedRevisions);
  const { skippedFeatures } = imported;
  const plannedItems: ImportPlan['plannedItems'] = [];
  for (const planned of imported.plannedItems) {
    const { kind, record } = planned.item;
    const key = getKey({ kind, id: record.id });
    if (planned.isUpdate && !uneditedByKey.has(key)) {
      skippedFeatures.push({ name: record.name, reason: 'ownCopy' });
    } else {
      plannedItems.push(planned);
      const updatedAt = 'updatedAt' in record ? record.updatedAt : null;
      uneditedByKey.set(key, { kind, id: record.id, updatedAt });
    }
  }

  const fileKeys = new Set(
    content.items.map(({ kind, record }) => getKey({ kind, id: record.id })),
  );
  const droppedItems = uneditedItems.filter(
    item => item.planId === planId && !fileKeys.has(getKey(item)),
  );
  return {
    plannedItems,
    skippedFeatures,
    removedItems: selectRemovableItems(droppedItems, device),
    planItems: [...fileKeys].flatMap(key => uneditedByKey.get(key) ?? []),
  };
}
