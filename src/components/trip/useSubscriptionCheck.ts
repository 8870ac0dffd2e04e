import { getOfflineLimitMs } from '../../domain/entitlement';
import { checkSubscription } from '../../domain/trip/checkSubscription';
import type { CheckResult } from '../../domain/trip/outcomes';
import type { Trip } from '../../domain/trip/trip';
import { useAppStore } from '../../hooks/useAppStore';
import { formatDayAndTime } from '../../utils/formatTime';
import { preventLineBreaks } from '../../utils/lineBreaks';

function formatUnbrokenTime(timeMs: number): string {
  return preventLineBreaks(formatDayAndTime(timeMs));
}

export function useSubscriptionCheck({ endMs, reminderTimeMs }: Trip, nowMs: number): CheckResult {
  const entitlement = useAppStore('entitlement', state => state.entitlement);
  const { active, expiresAt } = entitlement;
  const outcome = checkSubscription(entitlement, endMs, nowMs);
  const hasReminder = outcome === 'renewalDuringTrip' && reminderTimeMs !== undefined;
  return {
    check: 'subscription',
    outcome: hasReminder ? 'reminderScheduled' : outcome,
    values:
      active && expiresAt !== null
        ? {
            renewalTime: formatUnbrokenTime(expiresAt),
            lockTime: formatUnbrokenTime(getOfflineLimitMs(entitlement)),
            ...(hasReminder && { reminderTime: formatUnbrokenTime(reminderTimeMs) }),
          }
        : undefined,
  };
}
