import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartRegionCard } from '../components/charts/ChartRegionCard';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { StackScreen } from '../components/common/StackScreen';
import { useAppStore } from '../hooks/useAppStore';
import { useFreeStorageBytes } from '../hooks/useFreeStorageBytes';
import { useOpenChartDownload } from '../hooks/useOpenChartDownload';
import { formatBytes } from '../utils/formatBytes';

export function ChartsScreen(): ReactElement {
  const { t } = useTranslation();
  const openChartDownload = useOpenChartDownload();
  const freeBytes = useFreeStorageBytes();
  const regions = useAppStore('charts', state => state.regions);
  const downloadAction = {
    icon: 'download',
    label: t('charts.download.title'),
    onPress: openChartDownload,
  } as const;

  if (regions.length === 0) {
    return (
      <StackScreen title={t('charts.title')} isScrollable={false}>
        <EmptyState
          icon="map-outline"
          title={t('charts.empty.title')}
          message={t('charts.empty.message')}
          action={downloadAction}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('charts.title')}
      icon="map-outline"
      footer={<Button {...downloadAction} />}
    >
      {[...regions].reverse().map(region => (
        <ChartRegionCard key={region.id} region={region} />
      ))}
      {freeBytes !== null && (
        <AppText variant="label" color="onSurfaceVariant" isCentered>
          {t('charts.freeStorage', { size: formatBytes(freeBytes) })}
        </AppText>
      )}
    </StackScreen>
  );
}
