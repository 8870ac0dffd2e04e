import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsAccuracyPoor } from '../../hooks/useIsAccuracyPoor';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { MapChip } from './MapChip';

export function AccuracyChip(): ReactElement | null {
  const { t } = useTranslation();
  const { formatHeight } = useFormatters();
  const accuracyM = useAppStore('location', state => state.fix?.accuracyM ?? null);
  const isPoor = useIsAccuracyPoor();
  if (useLocationStatus() !== 'ready' || accuracyM === null) {
    return null;
  }
  const accuracy = `±${formatHeight(accuracyM)}`;
  return (
    <MapChip
      icon={isPoor ? 'crosshairs-question' : 'crosshairs-gps'}
      iconColor={isPoor ? 'error' : 'success'}
      text={accuracy}
      label={t('location.accuracy', { accuracy })}
    />
  );
}
