import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatClockTime } from '../utils/formatTime';
import { useGpsFix } from './useGpsFix';
import { useLocationStatus } from './useLocationStatus';

/** `markHere` opens the point form at the current fix, with a name filled in. */
export function useMarkHere(): { canMarkHere: boolean; markHere(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readGpsFix = useGpsFix();

  function markHere(): void {
    const fix = readGpsFix();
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
