import { findPayload } from '../domain/buddies/outbox';
import { selectVisibleGroupId } from '../stores/buddies/sharingStore';
import { selectCurrentFix } from '../stores/locationStore';
import { useAppStore } from './useAppStore';
import { useIsLive } from './useBuddies';

export type SharingStatus =
  | 'hidePending'
  | 'hidden'
  | 'notSharing'
  | 'showPending'
  | 'notConnected'
  | 'waitingForGps'
  | 'sharing';

export function useIsSharing(): boolean {
  return useAppStore('sharing', state => selectVisibleGroupId(state) !== null);
}

export function useSharingStatus(): SharingStatus {
  const isSharing = useIsSharing();
  const isLive = useIsLive();
  const isHidden = useAppStore('sharing', state => state.isHidden);
  const isPending = useAppStore(
    'outbox',
    state => findPayload(state.entries, 'sharing') !== undefined,
  );
  const hasCurrentFix = useAppStore('location', state => selectCurrentFix(state) !== null);
  if (isPending) {
    return isSharing ? 'showPending' : 'hidePending';
  }
  if (!isSharing) {
    return isHidden ? 'hidden' : 'notSharing';
  }
  if (!isLive) {
    return 'notConnected';
  }
  return hasCurrentFix ? 'sharing' : 'waitingForGps';
}
