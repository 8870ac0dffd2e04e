import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText';
import { StackScreen } from '../components/common/StackScreen';
import { LocationBanner } from '../components/map/LocationBanner';
import { GpsStatus } from '../components/settings/GpsStatus';
import { ReceiverSteps } from '../components/settings/ReceiverSteps';

export function GpsSourceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('gpsSource.title')}>
      <LocationBanner />
      <GpsStatus />
      <ReceiverSteps />
      <AppText variant="label" color="onSurfaceVariant">
        {t('gpsSource.deviceFallback')}
      </AppText>
    </StackScreen>
  );
}
