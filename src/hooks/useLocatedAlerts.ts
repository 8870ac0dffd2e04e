import { useMemo } from 'react';
import { findLatestPosition } from '../domain/buddies/member';
import type { SosAlert } from '../domain/buddies/sosAlert';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** The buddies' open alerts, each at its sender's latest known position. */
export function useLocatedAlerts(): SosAlert[] {
  const { clock } = useServices();
  const buddyAlerts = useAppStore('sos', state => state.buddyAlerts);
  const membersByGroupId = useAppStore('members', state =>
    buddyAlerts.length > 0 ? state.membersByGroupId : null,
  );
  return useMemo(() => {
    const members = Object.values(membersByGroupId ?? {}).flat();
    return buddyAlerts.map(alert => ({
      ...alert,
      position: findLatestPosition(members, alert, clock.getTimeMs()),
    }));
  }, [buddyAlerts, clock, membersByGroupId]);
}
