import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstName } from '../../domain/buddies/member';
import { findOccupant, isAtStand } from '../../domain/buddies/rollCall';
import type { Point } from '../../domain/point';
import { useAppStore } from '../../hooks/useAppStore';
import { useBuddies } from '../../hooks/useBuddies';
import { useNowMs } from '../../hooks/useNowMs';
import { useIsSharing } from '../../hooks/useSharingStatus';
import { MINUTE_MS } from '../../utils/formatTime';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { useOwnStand } from './useOwnStand';

/** For a stand's card on the map: who is on it, and the check-in. */
export function StandCheckIn({ point }: { point: Point }): ReactElement {
  const { t } = useTranslation();
  const isSharing = useIsSharing();
  const { checkIn, isPending, leaveStand } = useAppStore('stand', state => state);
  const nowMs = useNowMs(MINUTE_MS);
  const occupant = findOccupant(useBuddies(), point, nowMs);
  const { stand, status } = useOwnStand(nowMs);
  const isCheckedIn = isAtStand(stand, point);
  return (
    <>
      {occupant && (
        <Banner
          icon="account-alert"
          tone="safety"
          message={t('stand.occupied', { name: getFirstName(occupant.displayName) })}
        />
      )}
      {stand && isCheckedIn && (
        <Banner
          icon={isPending ? 'cloud-off-outline' : 'account-check'}
          title={t('stand.own', { name: stand.name })}
          message={status}
          action={{ label: t('stand.leave'), onPress: leaveStand }}
        />
      )}
      {isSharing && !isCheckedIn && (
        <Button
          variant="outlined"
          icon="account-check"
          label={t('stand.checkIn')}
          onPress={() => checkIn(point)}
        />
      )}
    </>
  );
}
