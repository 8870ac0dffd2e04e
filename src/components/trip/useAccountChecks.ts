import type { CheckResult, Outcome } from '../../domain/trip/outcomes';
import { useAppStore } from '../../hooks/useAppStore';
import { type SharingStatus, useSharingStatus } from '../../hooks/useSharingStatus';
import { selectActiveGroup } from '../../stores/buddies/groupStore';

/** The check runs indoors, so it asks for no GPS fix. */
const OUTCOMES_BY_SHARING_STATUS: Record<SharingStatus, Outcome> = {
  hidePending: 'hidden',
  hidden: 'hidden',
  notSharing: 'notSharing',
  showPending: 'sharingUnconfirmed',
  notConnected: 'sharingUnconfirmed',
  waitingForGps: 'visible',
  sharing: 'visible',
};

export function useAccountChecks(): CheckResult[] {
  const user = useAppStore('account', state => (state.token === null ? null : state.user));
  const group = useAppStore('groups', selectActiveGroup);
  const hasStartedSharing = useAppStore('sharing', state => state.sharingGroupId !== null);
  const sharingStatus = useSharingStatus();
  if (!user) {
    return [
      { check: 'account', outcome: 'signedOut' },
      { check: 'email', outcome: 'accountRequired' },
      { check: 'visibility', outcome: 'accountRequired' },
    ];
  }
  const values = { name: user.displayName, email: user.email, groupName: group?.name ?? '' };
  const visibility = hasStartedSharing ? OUTCOMES_BY_SHARING_STATUS[sharingStatus] : 'notSharing';
  return [
    { check: 'account', outcome: 'signedIn', values },
    {
      check: 'email',
      outcome: user.emailConfirmed ? 'emailConfirmed' : 'emailUnconfirmed',
      values,
    },
    { check: 'visibility', outcome: group ? visibility : 'groupRequired', values },
  ];
}
