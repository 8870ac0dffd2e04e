import { useAppStore } from './useAppStore';

/** The user's own overdue banner cannot be collapsed. */
export function useHasOverdueBanner(): boolean {
  const ownId = useAppStore('account', state => state.user?.id);
  return useAppStore('overdue', ({ hunters, isCollapsed }) =>
    hunters.some(({ userId }) => !isCollapsed || userId === ownId),
  );
}

/** True while an SOS or overdue banner is shown above the map. */
export function useHasAlertBanner(): boolean {
  const hasSos = useAppStore(
    'sos',
    state => state.ownAlert !== null || state.buddyAlerts.length > 0,
  );
  return useHasOverdueBanner() || hasSos;
}
