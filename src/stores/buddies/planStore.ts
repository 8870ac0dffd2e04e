import { createStore, type StoreApi } from 'zustand/vanilla';
import { formatGpxDocument, formatGpxItem } from '../../domain/gpsFile/gpxWriter';
import type { ItemReference } from '../../domain/item';
import { type PlanVersions, redactUnpickedPoints, type SharedPlan } from '../../domain/sharedPlan';
import type { Services } from '../../interfaces/Services';
import { uploadPlan } from '../../lib/planRequests';
import { findItem } from '../../offline/itemRepository';
import { createStoredValue } from '../../offline/storedValueRepository';
import { createCheckpoint } from '../createCheckpoint';
import type { NoticeStore } from '../noticeStore';
import { watchStore } from '../watchStore';
import type { AccountStore } from './accountStore';
import type { ConnectionStore } from './connectionStore';
import type { GroupStore } from './groupStore';

interface PlanLists extends PlanVersions {
  /** Newest first. A group is absent until its list has been received. */
  plansByGroupId: Record<string, SharedPlan[]>;
}

/** Each asynchronous action rejects with an `ApiError`. */
export interface PlanState extends PlanLists {
  refreshPlans(groupId: string): Promise<void>;
  /** Replaces the hunter's plan of the same name. */
  sharePlan(groupId: string, name: string, references: ItemReference[]): Promise<void>;
  deletePlan(plan: SharedPlan): Promise<void>;
  recordVersion(field: keyof PlanVersions, plan: SharedPlan): void;
}

export type PlanStore = StoreApi<PlanState>;

const NO_PLANS: SharedPlan[] = [];

export function selectPlans({ plansByGroupId }: PlanLists, groupId: string): SharedPlan[] {
  return plansByGroupId[groupId] ?? NO_PLANS;
}

interface Dependencies {
  account: AccountStore;
  connection: ConnectionStore;
  groups: GroupStore;
  notices: NoticeStore;
}

export function createPlanStore(
  { clock, database, generateId }: Services,
  { account, connection, groups, notices }: Dependencies,
): PlanStore {
  const { callApi } = account.getState();
  const storedLists = createStoredValue<PlanLists>(database, 'plans');

  const store = createStore<PlanState>((_, get) => ({
    ...(storedLists.read() ?? { plansByGroupId: {}, seenVersions: {}, addedVersions: {} }),
    async refreshPlans(groupId) {
      const plansBeforeRequest = selectPlans(get(), groupId);
      const params = { path: { groupId } };
      const plans = await callApi(api => api.GET('/groups/{groupId}/plans', { params }));
      // An answer that a channel event overtook is out of date.
      if (selectPlans(get(), groupId) === plansBeforeRequest) {
        setPlans(groupId, plans);
      }
    },
    async sharePlan(groupId, name, references) {
      const gpx = await formatPlanFile(references);
      const plan = await uploadPlan(callApi, { groupId, name, gpx, boundary: generateId() });
      setPlans(groupId, [plan, ...listOtherPlans(plan)]);
    },
    async deletePlan(plan) {
      const params = { path: { groupId: plan.groupId, planId: plan.id } };
      await callApi(api => api.DELETE('/groups/{groupId}/plans/{planId}', { params }));
      setPlans(plan.groupId, listOtherPlans(plan));
    },
    recordVersion: (field, { id, version }) =>
      saveLists({ [field]: { ...get()[field], [id]: version } }),
  }));

  async function formatPlanFile(references: ItemReference[]): Promise<string> {
    const pickedIds = new Set(references.map(({ id }) => id));
    const checkpoint = createCheckpoint(clock, () => undefined);
    const elements: string[] = [];
    for (const reference of references) {
      const item = findItem(database, reference);
      if (item) {
        elements.push(await formatGpxItem(redactUnpickedPoints(item, pickedIds), checkpoint));
      }
      await checkpoint(elements.length / references.length);
    }
    return formatGpxDocument(elements);
  }

  function listOtherPlans({ id, groupId }: SharedPlan): SharedPlan[] {
    return selectPlans(store.getState(), groupId).filter(other => other.id !== id);
  }

  function saveLists(changes: Partial<PlanLists>): void {
    notices.getState().attemptSave(() => storedLists.write({ ...store.getState(), ...changes }));
    store.setState(changes);
  }

  /** Keeps only the lists of the groups that the hunter is in. */
  function saveGroupPlans(plansByGroupId: PlanLists['plansByGroupId']): void {
    const entries = Object.entries(plansByGroupId).filter(([groupId]) =>
      groups.getState().groups.some(({ id }) => id === groupId),
    );
    saveLists({ plansByGroupId: Object.fromEntries(entries) });
  }

  function setPlans(groupId: string, plans: SharedPlan[]): void {
    saveGroupPlans({ ...store.getState().plansByGroupId, [groupId]: plans });
  }

  const { watchEvent } = connection.getState();
  watchEvent('join', ({ plans }, groupId) => setPlans(groupId, plans));
  watchEvent('plans', ({ plans }, groupId) => setPlans(groupId, plans));
  watchStore(
    groups,
    state => state.groups.map(({ id }) => id).join(),
    () => saveGroupPlans(store.getState().plansByGroupId),
  );
  return store;
}
