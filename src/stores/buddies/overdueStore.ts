import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Member } from '../../domain/buddies/member';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../interfaces/Services';
import { createStoredValue } from '../../offline/storedValueRepository';
import { formatDeadline } from '../../utils/formatDeadline';
import type { NoticeStore } from '../noticeStore';
import type { AccountStore } from './accountStore';
import { listAllMembers, type MemberStore } from './memberStore';
import type { ReturnStore } from './returnStore';

export type OverdueHunter = Member & { deadlineMs: number };

export interface OverdueState {
  /** From all groups. It includes the hunter, until a check-out or a new deadline is queued. */
  hunters: OverdueHunter[];
  /** The buddies' banner is reduced to a map chip. A newly missed deadline or a restart resets it. */
  isCollapsed: boolean;
  setCollapsed(isCollapsed: boolean): void;
}

export type OverdueStore = StoreApi<OverdueState>;

interface Dependencies {
  account: AccountStore;
  members: MemberStore;
  notices: NoticeStore;
  ownReturn: ReturnStore;
}

function isOverdueHunter(member: Member): member is OverdueHunter {
  return member.isOverdue && member.deadlineMs !== null;
}

function getNotificationId({ userId, deadlineMs }: OverdueHunter): string {
  return `overdue-${userId}-${deadlineMs}`;
}

/** Raises one notification for each missed deadline, though the server repeats it at every join. */
export function createOverdueStore(
  { clock, crashReporter, database, device, notifications }: Services,
  { account, members, notices, ownReturn }: Dependencies,
): OverdueStore {
  const storedIds = createStoredValue<string[]>(database, 'overdueNotificationIds');
  let notifiedIds = storedIds.read() ?? [];
  const store = createStore<OverdueState>(set => ({
    hunters: listHunters(),
    isCollapsed: false,
    setCollapsed(isCollapsed) {
      set({ isCollapsed });
    },
  }));

  function isOwn({ userId }: Member): boolean {
    return userId === account.getState().user?.id;
  }

  function listHunters(): OverdueHunter[] {
    return listAllMembers(members.getState())
      .filter(isOverdueHunter)
      .filter(hunter => !isOwn(hunter) || !ownReturn.getState().queuedChange);
  }

  function showNotification(hunter: OverdueHunter): void {
    const subject = isOwn(hunter) ? 'own' : 'buddy';
    const time = formatDeadline(hunter.deadlineMs, clock.getTimeMs());
    notifications
      .showNotification({
        id: getNotificationId(hunter),
        title: i18n.t(`overdue.${subject}.title`, { name: hunter.displayName }),
        body: i18n.t(`overdue.${subject}.notification`, { time }),
        priority: 'alert',
      })
      .catch(crashReporter.reportError);
    device.vibrate();
  }

  function updateHunters(): void {
    const hunters = listHunters();
    if (shallow(hunters, store.getState().hunters)) {
      return;
    }
    const newHunters = hunters.filter(hunter => !notifiedIds.includes(getNotificationId(hunter)));
    store.setState(state => ({
      hunters,
      isCollapsed: state.isCollapsed && newHunters.length === 0,
    }));
    const ids = hunters.map(getNotificationId);
    newHunters.forEach(showNotification);
    notifiedIds
      .filter(id => !ids.includes(id))
      .forEach(id => notifications.cancelNotification(id).catch(crashReporter.reportError));
    notifiedIds = ids;
    notices.getState().attemptSave(() => storedIds.write(ids));
  }

  ownReturn.subscribe(updateHunters);
  members.subscribe(updateHunters);
  return store;
}
