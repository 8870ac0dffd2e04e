import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenPanel } from '../../hooks/useOpenPanel';
import { useShootingLight } from '../../hooks/useShootingLight';
import { formatClockTime, formatDuration, HOUR_MS } from '../../utils/formatTime';
import { MapChip } from '../map/MapChip';

export function LightChip(): ReactElement | null {
  const { t } = useTranslation();
  const openPanel = useOpenPanel();
  const change = useShootingLight();
  if (!change) {
    return null;
  }
  const values = {
    duration: formatDuration(change.remainingMs),
    time: formatClockTime(change.timeMs),
  };
  const showsStartTime = change.kind === 'start' && change.remainingMs >= HOUR_MS;
  const text = t(`light.chip.${showsStartTime ? 'startTime' : change.kind}`, values);
  return (
    <MapChip
      icon={change.kind === 'start' ? 'weather-sunset-up' : 'weather-sunset-down'}
      iconColor="onSurface"
      text={text}
      label={`${text}. ${t(`light.countdown.${change.kind}`, values)}`}
      onPress={() => openPanel('SunAndMoon')}
    />
  );
}
