import { createStore, type StoreApi } from 'zustand/vanilla';
import type { GpsFileContent } from '../../domain/gpsFile/convertFeatures';
import { GpsFileError } from '../../domain/gpsFile/GpsFileError';
import { readGpsFile } from '../../domain/gpsFile/readGpsFile';
import { mergePlan, type PlanMerge } from '../../domain/planMerge';
import type { SharedPlan } from '../../domain/sharedPlan';
import { formatDefaultItemName } from '../../i18n/formatDefaultItemName';
import type { Services } from '../../interfaces/Services';
import { isServerUnreachable } from '../../lib/apiError';
import { downloadPlan } from '../../lib/planRequests';
import { findItem } from '../../offline/itemRepository';
import { readDeviceItems, savePlanMerge } from '../../offline/planRepository';
import type { AreaStore } from '../areaStore';
import { createCheckpoint } from '../createCheckpoint';
import type { NavigationStore } from '../navigationStore';
import type { NoticeStore } from '../noticeStore';
import type { PointStore } from '../pointStore';
import type { RouteStore } from '../routeStore';
import type { AccountStore } from './accountStore';
import type { PlanStore } from './planStore';

export interface LoadedPreview {
  status: 'loaded';
  plan: SharedPlan;
  content: GpsFileContent;
  merge: PlanMerge;
  removedNames: string[];
}

type FailureStatus = 'unreachable' | 'unreadable' | 'refused';

export interface PlanPreviewState {
  preview: LoadedPreview | { status: 'loading' | FailureStatus; plan: SharedPlan } | null;
  /** Downloads the plan. Nothing is stored before `addPlan`. */
  openPreview(plan: SharedPlan): Promise<void>;
  /** Saves the previewed plan whole or not at all, and returns which. */
  addPlan(): boolean;
  closePreview(): void;
}

export type PlanPreviewStore = StoreApi<PlanPreviewState>;

export interface PlanPreviewDependencies {
  account: AccountStore;
  areas: AreaStore;
  navigation: NavigationStore;
  notices: NoticeStore;
  plans: PlanStore;
  points: PointStore;
  routes: RouteStore;
}

function getFailureStatus(error: unknown): FailureStatus {
  if (error instanceof GpsFileError) {
    return 'unreadable';
  }
  return isServerUnreachable(error) ? 'unreachable' : 'refused';
}

export function createPlanPreviewStore(
  { clock, database }: Services,
  { account, areas, navigation, notices, plans, points, routes }: PlanPreviewDependencies,
): PlanPreviewStore {
  function createMerge({ id }: SharedPlan, content: GpsFileContent): PlanMerge {
    const navigationTargetId = navigation.getState().session?.target.id;
    return mergePlan(id, content, { ...readDeviceItems(database), navigationTargetId });
  }

  async function loadPreview(plan: SharedPlan): Promise<LoadedPreview> {
    const file = await readGpsFile(
      await downloadPlan(account.getState().callApi, plan),
      { nowMs: clock.getTimeMs(), formatDefaultName: formatDefaultItemName },
      createCheckpoint(clock, () => undefined),
    );
    const content = { ...file, items: file.items.filter(({ kind }) => kind !== 'track') };
    const merge = createMerge(plan, content);
    const removedNames = merge.removedItems.flatMap(
      reference => findItem(database, reference)?.record.name ?? [],
    );
    return { status: 'loaded', plan, content, merge, removedNames };
  }

  return createStore<PlanPreviewState>((set, get) => ({
    preview: null,
    async openPreview(plan) {
      const loadingPreview = { status: 'loading', plan } as const;
      set({ preview: loadingPreview });
      const preview = await loadPreview(plan).catch(error => ({
        status: getFailureStatus(error),
        plan,
      }));
      if (get().preview !== loadingPreview) {
        return;
      }
      set({ preview });
      if (preview.status === 'loaded') {
        plans.getState().recordVersion('seenVersions', plan);
      }
    },
    addPlan() {
      const { preview } = get();
      if (preview?.status !== 'loaded') {
        return false;
      }
      const { plan, content } = preview;
      // Merged again, because the hunter may have edited an item since the preview was made.
      const isSaved = notices
        .getState()
        .attemptSave(() => savePlanMerge(database, plan.id, createMerge(plan, content)));
      if (isSaved) {
        plans.getState().recordVersion('addedVersions', plan);
        points.getState().reloadPoints();
        areas.getState().reloadAreas();
        routes.getState().reloadRoutes();
      }
      return isSaved;
    },
    closePreview: () => set({ preview: null }),
  }));
}
