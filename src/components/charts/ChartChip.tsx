import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPercentage, isPending } from '../../domain/chartRegion';
import { useAppStore } from '../../hooks/useAppStore';
import { useOpenPanel } from '../../hooks/useOpenPanel';
import { MapChip } from '../map/MapChip';

/** Shows a download in progress, or else one that failed and that the user may believe is ready. */
export function ChartChip(): ReactElement | null {
  const { t } = useTranslation();
  const openPanel = useOpenPanel();
  const isOnline = useAppStore('device', state => state.isOnline);
  const region = useAppStore(
    'charts',
    ({ regions }) =>
      regions.find(({ state }) => state === 'downloading') ??
      regions.find(isPending) ??
      regions.find(({ state }) => state === 'failed'),
  );
  if (!region) {
    return null;
  }
  const openCharts = (): void => openPanel('Charts');
  if (region.state === 'failed') {
    return (
      <MapChip
        icon="alert-circle"
        iconColor="error"
        text={t('charts.chip.failed')}
        onPress={openCharts}
      />
    );
  }
  return isOnline ? (
    <MapChip
      icon="download"
      text={t('charts.chip.downloading', { percentage: getPercentage(region) })}
      onPress={openCharts}
    />
  ) : (
    <MapChip icon="pause" text={t('charts.chip.paused')} onPress={openCharts} />
  );
}
