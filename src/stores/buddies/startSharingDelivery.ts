import { findPayload } from '../../domain/buddies/outbox';
import { isPublicationDue, type Publication } from '../../domain/buddies/positionPublishing';
import type { Fix } from '../../domain/fix';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../interfaces/Services';
import { hasErrorCode } from '../../lib/apiError';
import { createPositionPush } from '../../lib/buddyPayloads';
import type { BatteryStore } from '../batteryStore';
import { watchFixes, type LocationStore } from '../locationStore';
import type { NoticeStore } from '../noticeStore';
import { watchStore } from '../watchStore';
import type { AccountStore } from './accountStore';
import type { ConnectionStore } from './connectionStore';
import type { GroupStore } from './groupStore';
import type { OutboxStore } from './outboxStore';
import { selectVisibleGroupId, type SharingStore } from './sharingStore';

interface Dependencies {
  account: AccountStore;
  battery: BatteryStore;
  connection: ConnectionStore;
  groups: GroupStore;
  location: LocationStore;
  notices: NoticeStore;
  outbox: OutboxStore;
  sharing: SharingStore;
}

/** Delivers the hidden flag, and publishes positions while the hunter is visible. */
export function startSharingDelivery(
  { clock }: Services,
  { account, battery, connection, groups, location, notices, outbox, sharing }: Dependencies,
): void {
  const { isJoined, pushEvent, watchEvent } = connection.getState();
  /** Only ever a fix that arrived while the hunter was visible in the current group. */
  let latestFix: Fix | null = null;
  let lastPublication: Publication | null = null;

  function publishPosition(): void {
    const groupId = selectVisibleGroupId(sharing.getState());
    const nowMs = clock.getTimeMs();
    if (!groupId || !latestFix || !isPublicationDue(lastPublication, latestFix, nowMs)) {
      return;
    }
    // The server refuses positions until it has the unhide.
    if (!isJoined(groupId) || findPayload(outbox.getState().entries, 'sharing')) {
      return;
    }
    const { sequence } = sharing.getState();
    lastPublication = { fix: latestFix, sentAtMs: nowMs };
    const push = createPositionPush(latestFix, nowMs, battery.getState().level);
    pushEvent(groupId, 'position', push).catch((error: unknown) => {
      // A Hide on another device holds here too. After any other failure, the next fix is the retry.
      if (hasErrorCode(error, 'member_hidden') && sequence === sharing.getState().sequence) {
        sharing.getState().setHidden(true);
        notices.getState().showNotice(i18n.t('sharing.hiddenElsewhere'));
      }
    });
  }

  outbox.getState().registerSender('sharing', {
    finalErrorCodes: ['group_not_found', 'stale_sequence'],
    send({ groupId, sequence }, attemptIndex) {
      const channelId = groupId ?? groups.getState().activeGroupId;
      return channelId && isJoined(channelId) && attemptIndex % 2 === 0
        ? pushEvent(channelId, 'hidden', { hidden: groupId === null, sequence })
        : account.getState().callApi(api => api.PUT('/sharing', { body: { groupId, sequence } }));
    },
  });

  watchFixes(location, fix => {
    latestFix = selectVisibleGroupId(sharing.getState()) ? fix : null;
    publishPosition();
  });
  watchStore(sharing, selectVisibleGroupId, () => {
    latestFix = null;
    lastPublication = null;
  });
  // The last position before the phone dies does not wait for the interval.
  watchStore(
    battery,
    state => state.isCritical,
    isCritical => {
      if (isCritical) {
        lastPublication = null;
        publishPosition();
      }
    },
  );
  watchEvent('join', (_, groupId) => {
    if (groupId === selectVisibleGroupId(sharing.getState())) {
      lastPublication = null;
      publishPosition();
    }
  });
  watchStore(
    outbox,
    state => findPayload(state.entries, 'sharing'),
    () => lastPublication ?? publishPosition(),
  );
}
