import type { FileItem, GpsFileContent } from './gpsFile/convertFeatures';
import type { SkippedFeature } from './gpsFile/fileFeature';
import { ITEM_KINDS, type Item, type ItemRevision } from './item';

export interface PlannedItem {
  item: Item;
  isUpdate: boolean;
}

export interface ImportPlan {
  /** Points first, because a route's waypoints refer to them. */
  plannedItems: PlannedItem[];
  skippedFeatures: SkippedFeature[];
}

type ImportAction = 'add' | 'update' | 'alreadySaved' | 'savedCopyIsNewer';

/** Only Ridgetine's own files say when an item last changed, so only they can update one. */
function chooseAction({ revisedAt }: FileItem, stored: ItemRevision | undefined): ImportAction {
  if (!stored) {
    return 'add';
  }
  if (revisedAt === null || stored.updatedAt === null || revisedAt === stored.updatedAt) {
    return 'alreadySaved';
  }
  return revisedAt > stored.updatedAt ? 'update' : 'savedCopyIsNewer';
}

export function planImport(content: GpsFileContent, storedRevisions: ItemRevision[]): ImportPlan {
  const plan: ImportPlan = { plannedItems: [], skippedFeatures: [...content.skippedFeatures] };
  const revisionsByKey = new Map(storedRevisions.map(stored => [stored.kind + stored.id, stored]));
  for (const item of ITEM_KINDS.flatMap(kind =>
    content.items.filter(other => other.kind === kind),
  )) {
    const action = chooseAction(item, revisionsByKey.get(item.kind + item.record.id));
    if (action === 'add' || action === 'update') {
      plan.plannedItems.push({ item, isUpdate: action === 'update' });
    } else {
      plan.skippedFeatures.push({ name: item.record.name, reason: action });
    }
  }
  return plan;
}
