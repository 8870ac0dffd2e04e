import { getOfflineLimitMs } from '../../domain/entitlement';
import { checkSubscription } from '../../domain/trip/checkSubscription';
import type { CheckResult } from '../../domain/trip/outcomes';
import { useAppStore } from '../../hooks/useAppStore';
import { formatDayAndTime } from '../../utils/formatTime';

export function useSubscriptionCheck(tripEndMs: number | null, nowMs: number): CheckResult {
  const entitlement = useAppStore('entitlement', state => state.entitlement);
  const { active, expiresAt } = entitlement;
  return {
    check: 'subscription',
    outcome: checkSubscription(entitlement, tripEndMs, nowMs),
    values:
      active && expiresAt !== null
        ? {
            renewalTime: formatDayAndTime(expiresAt),
            lockTime: formatDayAndTime(getOfflineLimitMs(entitlement)),
          }
        : undefined,
  };
}
