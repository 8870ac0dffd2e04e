import type { Services } from '../../interfaces/Services';
import type { DeviceStore } from '../deviceStore';
import { announcePlans } from './announcePlans';
import type { BuddyStores } from './createBuddyStores';
import {
  createPlanPreviewStore,
  type PlanPreviewDependencies,
  type PlanPreviewStore,
} from './planPreviewStore';
import { createPlanStore, type PlanStore } from './planStore';

export interface PlanStores {
  planPreview: PlanPreviewStore;
  plans: PlanStore;
}

type Dependencies = BuddyStores & Omit<PlanPreviewDependencies, 'plans'> & { device: DeviceStore };

export function createPlanStores(services: Services, stores: Dependencies): PlanStores {
  const plans = createPlanStore(services, stores);
  announcePlans(services, { ...stores, plans });
  return { plans, planPreview: createPlanPreviewStore(services, { ...stores, plans }) };
}
