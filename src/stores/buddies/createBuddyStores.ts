import type { Services } from '../../interfaces/Services';
import type { BatteryStore } from '../batteryStore';
import type { DeviceStore } from '../deviceStore';
import type { LocationStore } from '../locationStore';
import type { MapStore } from '../mapStore';
import type { NavigationStore } from '../navigationStore';
import type { NoticeStore } from '../noticeStore';
import { createAccountStore, type AccountStore } from './accountStore';
import { createAlertStore, type AlertStore } from './alertStore';
import { announceAlerts } from './announceAlerts';
import { createConnectionStore, type ConnectionStore } from './connectionStore';
import { followNavigationTarget } from './followNavigationTarget';
import { createGroupStore, type GroupStore } from './groupStore';
import { createMemberStore, type MemberStore } from './memberStore';
import { createOutboxStore, type OutboxStore } from './outboxStore';
import { createOverdueStore, type OverdueStore } from './overdueStore';
import { createReturnStore, type ReturnStore } from './returnStore';
import { scheduleReturnReminders } from './scheduleReturnReminders';
import { createSharingStore, type SharingStore } from './sharingStore';
import { createSosStore, type SosStore } from './sosStore';
import { createStandStore, type StandStore } from './standStore';
import { startSharingDelivery } from './startSharingDelivery';
import { syncVisibilityMarker } from './syncVisibilityMarker';

export interface BuddyStores {
  account: AccountStore;
  alerts: AlertStore;
  connection: ConnectionStore;
  groups: GroupStore;
  members: MemberStore;
  outbox: OutboxStore;
  overdue: OverdueStore;
  ownReturn: ReturnStore;
  sharing: SharingStore;
  sos: SosStore;
  stand: StandStore;
}

interface Dependencies {
  battery: BatteryStore;
  device: DeviceStore;
  location: LocationStore;
  map: MapStore;
  navigation: NavigationStore;
  notices: NoticeStore;
}

/** Nothing is sent before the keychain answers, so every listener and sender is registered by then. */
export function createBuddyStores(services: Services, app: Dependencies): BuddyStores {
  const account = createAccountStore(services, app);
  const groups = createGroupStore(services, { ...app, account });
  const outbox = createOutboxStore(services, { ...app, account });
  const sharing = createSharingStore(services, { ...app, account, groups, outbox });
  const connection = createConnectionStore(services, { ...app, account, groups, outbox, sharing });
  const core = { ...app, account, connection, groups, outbox, sharing };
  const members = createMemberStore(services, core);
  const alerts = createAlertStore(services, core);
  const sos = createSosStore(services, { ...core, alerts });
  const stand = createStandStore(services, { ...core, members });
  const ownReturn = createReturnStore(services, { ...core, members, stand });
  const overdue = createOverdueStore(services, { ...core, members, ownReturn });
  scheduleReturnReminders(services, { ownReturn });
  syncVisibilityMarker(services, core);
  startSharingDelivery(services, core);
  announceAlerts(services, { ...core, members, sos });
  followNavigationTarget(services, { ...core, members, sos });
  return {
    account,
    alerts,
    connection,
    groups,
    members,
    outbox,
    overdue,
    ownReturn,
    sharing,
    sos,
    stand,
  };
}
