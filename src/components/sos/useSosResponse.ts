import { findPayload } from '../../domain/buddies/outbox';
import { findReceipt, type SosAlert } from '../../domain/buddies/sosAlert';
import { useAppStore } from '../../hooks/useAppStore';

/** The user's reply to `alert`. A reply in the outbox takes precedence over the server's receipt. */
export function useSosResponse(alert: SosAlert): { isOnTheWay: boolean; isQueued: boolean } {
  const ownId = useAppStore('account', state => state.user?.id);
  const queuedReply = useAppStore(
    'outbox',
    state => findPayload(state.entries, 'sosReceipt', alert.id)?.isOnTheWay ?? null,
  );
  return {
    isOnTheWay: queuedReply ?? findReceipt(alert, ownId)?.isOnTheWay ?? false,
    isQueued: queuedReply !== null,
  };
}
