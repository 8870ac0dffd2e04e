import type { Item } from './item';

export const MAX_PLAN_BYTES = 5 * 1024 * 1024;
export const MAX_PLAN_COUNT = 50;

export interface SharedPlan {
  id: string;
  groupId: string;
  /** The sender. */
  userId: string;
  displayName: string;
  name: string;
  version: number;
  sizeBytes: number;
  /** ISO 8601. */
  updatedAt: string;
}

/** The last version of each plan that this device opened, and added. Keyed by plan id. */
export interface PlanVersions {
  seenVersions: Record<string, number>;
  addedVersions: Record<string, number>;
}

type PlanStatus = 'own' | 'added' | 'updateAvailable' | 'new' | 'notAdded';

export function isPlanUnseen(
  { id, userId, version }: SharedPlan,
  { seenVersions }: PlanVersions,
  ownId: string | undefined,
): boolean {
  return userId !== ownId && (seenVersions[id] ?? 0) < version;
}

export function getPlanStatus(
  plan: SharedPlan,
  versions: PlanVersions,
  ownId: string | undefined,
): PlanStatus {
  const addedVersion = versions.addedVersions[plan.id];
  if (plan.userId === ownId) {
    return 'own';
  }
  if (addedVersion !== undefined) {
    return addedVersion < plan.version ? 'updateAvailable' : 'added';
  }
  return isPlanUnseen(plan, versions, ownId) ? 'new' : 'notAdded';
}

/** The plan that sharing under `name` would replace. The server collapses whitespace in names. */
export function findReplacedPlan(
  plans: SharedPlan[],
  name: string,
  ownId: string | undefined,
): SharedPlan | undefined {
  const serverName = name.trim().replace(/\s+/g, ' ');
  return plans.find(plan => plan.userId === ownId && plan.name === serverName);
}

/** A route's waypoint carries the id and the name of its saved point, which may not have been picked. */
export function redactUnpickedPoints(item: Item, pickedIds: Set<string>): Item {
  if (item.kind !== 'route') {
    return item;
  }
  const waypoints = item.record.waypoints.map(waypoint =>
    waypoint.pointId === null || pickedIds.has(waypoint.pointId)
      ? waypoint
      : { ...waypoint, pointId: null, name: null },
  );
  return { kind: 'route', record: { ...item.record, waypoints } };
}
