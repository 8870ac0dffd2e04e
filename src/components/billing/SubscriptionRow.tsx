import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../utils/formatTime';
import { LinkRow } from '../common/LinkRow';

export function SubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing } = useServices();
  const { plan, expiresAt } = useAppStore('entitlement', state => state.entitlement);
  const isSubscriber = useAppStore('entitlement', state => state.isSubscriber);
  const showNotice = useAppStore('notices', state => state.showNotice);
  const title = t('settings.subscription.title');

  if (!isSubscriber || plan === 'none') {
    return (
      <LinkRow
        icon="star-circle-outline"
        title={title}
        subtitle={t('settings.subscription.free')}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  const planName = t(`paywall.planNames.${plan}`);
  return (
    <LinkRow
      icon="star-circle"
      title={title}
      subtitle={
        expiresAt === null
          ? t('settings.subscription.active', { plan: planName })
          : t('settings.subscription.activeUntil', { plan: planName, date: formatDate(expiresAt) })
      }
      onPress={() =>
        billing
          .openSubscriptionManagement()
          .catch(() => showNotice(t('settings.subscription.managementFailed')))
      }
    />
  );
}
