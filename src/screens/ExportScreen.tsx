import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { ProgressBar } from '../components/common/ProgressBar';
import { StackScreen } from '../components/common/StackScreen';
import { ItemCounts } from '../components/files/ItemCounts';
import { SummaryCard } from '../components/files/SummaryCard';
import { useAppStore, useStores } from '../hooks/useAppStore';
import { useNowMs } from '../hooks/useNowMs';
import { useOpenMap } from '../hooks/useOpenMap';
import { formatDate, MINUTE_MS } from '../utils/formatTime';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  const { exportItems, listSavedItems } = useStores().fileExport.getState();
  const [references] = useState(listSavedItems);
  const progress = useAppStore('fileExport', state => state.progress);
  const fileTitle = t('files.export.fileName', { date: formatDate(useNowMs(MINUTE_MS)) });

  if (references.length === 0) {
    return (
      <StackScreen isModal title={t('files.export.title')}>
        <EmptyState
          icon="file-export-outline"
          title={t('files.export.emptyTitle')}
          message={t('files.export.empty')}
          action={{ label: t('points.openMap'), icon: 'map-outline', onPress: openMap }}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      isModal
      icon="file-export-outline"
      title={t('files.export.title')}
      footer={
        <>
          {progress !== null && (
            <ProgressBar label={t('files.export.writing')} progress={progress} />
          )}
          <Button
            icon="share-variant-outline"
            label={t('files.export.share')}
            isLoading={progress !== null}
            onPress={() => exportItems(references, fileTitle)}
          />
        </>
      }
    >
      <SummaryCard
        icon="file-export-outline"
        title={`${fileTitle}.gpx`}
        subtitle={t('files.export.summary')}
      >
        <ItemCounts items={references} />
      </SummaryCard>
      <AppText color="onSurfaceVariant">{t('files.export.intro')}</AppText>
      <Banner icon="eye-outline" message={t('files.export.privacy')} />
    </StackScreen>
  );
}
