import { isPlanUnseen, type SharedPlan } from '../../domain/sharedPlan';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../interfaces/Services';
import type { DeviceStore } from '../deviceStore';
import type { NoticeStore } from '../noticeStore';
import type { AccountStore } from './accountStore';
import { type PlanStore, selectPlans } from './planStore';

interface Dependencies {
  account: AccountStore;
  device: DeviceStore;
  notices: NoticeStore;
  plans: PlanStore;
}

/** Tells the hunter, without a sound, of the newest plan or version that a group's list brings. */
export function announcePlans(
  { crashReporter, notifications }: Services,
  { account, device, notices, plans }: Dependencies,
): void {
  function announcePlan({ displayName, groupId, name, version }: SharedPlan): void {
    const title = i18n.t(version > 1 ? 'plans.updatedBy' : 'plans.sharedBy', { displayName, name });
    const body = i18n.t('plans.openHint');
    if (device.getState().isForeground) {
      notices.getState().showNotice(`${title}. ${body}`);
    } else {
      notifications
        .showNotification({ id: `plans-${groupId}`, title, body, priority: 'silent' })
        .catch(crashReporter.reportError);
    }
  }

  plans.subscribe((state, previousState) => {
    for (const [groupId, groupPlans] of Object.entries(state.plansByGroupId)) {
      const knownPlans = selectPlans(previousState, groupId);
      const newPlan = groupPlans.find(
        plan =>
          isPlanUnseen(plan, state, account.getState().user?.id) &&
          !knownPlans.some(({ id, version }) => id === plan.id && version >= plan.version),
      );
      if (newPlan) {
        announcePlan(newPlan);
      }
    }
  });
}
