import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisiblePosition } from '../../domain/buddies/member';
import { useAppStore } from '../../hooks/useAppStore';
import { useBuddies, useIsLive } from '../../hooks/useBuddies';
import { useNowMs } from '../../hooks/useNowMs';
import { MINUTE_MS } from '../../utils/formatTime';
import { MapChip } from '../map/MapChip';
import { SharingChip } from './SharingChip';

function VisibleCountChip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buddies = useBuddies();
  const isLive = useIsLive();
  const nowMs = useNowMs(MINUTE_MS);
  const counts = {
    count: buddies.length,
    visibleCount: buddies.filter(buddy => getVisiblePosition(buddy, nowMs)).length,
  };
  return buddies.length === 0 ? null : (
    <MapChip
      icon={isLive ? 'account-group' : 'cloud-off-outline'}
      iconColor="safetyStrong"
      text={t(isLive ? 'buddies.visibleCount' : 'buddies.visibleCountOffline', counts)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Buddies' })}
    />
  );
}

/** The group's status in the map's chip row. */
export function GroupChips(): ReactElement | null {
  return useAppStore('groups', state => state.activeGroupId !== null) ? (
    <>
      <VisibleCountChip />
      <SharingChip />
    </>
  ) : null;
}
