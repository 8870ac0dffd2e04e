import { useEffect, useState } from 'react';
import type { Plan } from '../domain/entitlement';
import { useServices } from './useServices';

const PLANS_TIMEOUT_MS = 15_000;

/** The store's plans and prices. */
export function usePlans(): { plans: Plan[] | 'loading' | 'unavailable'; reloadPlans(): void } {
  const { billing, clock } = useServices();
  const [plans, setPlans] = useState<Plan[] | 'loading' | 'unavailable'>('loading');

  useEffect(() => {
    if (plans !== 'loading') {
      return undefined;
    }
    billing.getPlans().then(
      loadedPlans => setPlans(loadedPlans.length > 0 ? loadedPlans : 'unavailable'),
      () => setPlans('unavailable'),
    );
    return clock.startTimeout(() => setPlans('unavailable'), PLANS_TIMEOUT_MS);
  }, [billing, clock, plans]);

  return { plans, reloadPlans: () => setPlans('loading') };
}
