import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { PlanReview } from './PlanReview';

export function PlanContent(): ReactElement {
  const { t } = useTranslation();
  const { preview, openPreview } = useAppStore('planPreview', state => state);
  const isOnline = useAppStore('device', state => state.isOnline);
  if (preview?.status === 'loaded') {
    return <PlanReview preview={preview} />;
  }
  if (!preview || preview.status === 'loading') {
    return <LoadingState label={t('plans.preview.loading')} />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('plans.preview.failedTitle')}
      message={t(`plans.preview.failures.${isOnline ? preview.status : 'offline'}`)}
      action={{
        label: t('plans.retry'),
        icon: 'refresh',
        onPress: () => openPreview(preview.plan),
      }}
    />
  );
}
