import type { TFunction } from 'i18next';
import type { ReturnState } from '../../stores/buddies/returnStore';
import { formatDeadline } from '../../utils/formatDeadline';

/** Says what the server holds, and so whether an alert would go out. `nowMs` is on the server's clock. */
export function describeReturn(
  t: TFunction,
  { queuedChange, storedDeadlineMs }: ReturnState,
  nowMs: number,
): string | null {
  if (storedDeadlineMs === null) {
    return (
      queuedChange && t(queuedChange.type === 'set' ? 'rollCall.queued' : 'rollCall.queuedCheckOut')
    );
  }
  if (queuedChange) {
    return t('rollCall.queuedOverStored', { time: formatDeadline(storedDeadlineMs, nowMs) });
  }
  return t(storedDeadlineMs <= nowMs ? 'rollCall.passed' : 'rollCall.stored');
}
