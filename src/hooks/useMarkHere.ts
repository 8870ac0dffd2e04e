import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatClockTime } from '../utils/formatTime';
import { useStores } from './useAppStore';
import { useLocationStatus } from './useLocationStatus';

/** `markHere` opens the point form at the current fix, with a name filled in. */
export function useMarkHere(): { canMarkHere: boolean; markHere(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location } = useStores();

  function markHere(): void {
    const { fix } = location.getState();
    if (fix) {
      navigation.navigate('PointForm', {
        coordinate: { lat: fix.lat, lon: fix.lon },
        elevationM: fix.elevationM,
        name: t('points.markedName', { time: formatClockTime(fix.timeMs) }),
      });
    }
  }

  return { canMarkHere: useLocationStatus() === 'ready', markHere };
}
