import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { Banner } from '../common/Banner';

/** Says why the group is not live, so that old positions are not taken for silent buddies. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isConnected, connect } = useAppStore('sharing', state => state);
  const status = useAppStore('connection', state => state.status);
  const isOnline = useAppStore('device', state => state.isOnline);
  const isShortLayout = useIsShortLayout();
  if (!isConnected) {
    return (
      <Banner
        icon="power-plug-off-outline"
        title={t('sharing.disconnectedTitle')}
        message={t('sharing.disconnectedMessage')}
        action={{ label: t('sharing.connect'), onPress: connect }}
      />
    );
  }
  if (status === 'disconnected' || (isOnline && status !== 'unreachable')) {
    return null;
  }
  return (
    <Banner
      icon="cloud-off-outline"
      tone="error"
      title={t('buddies.unreachable')}
      message={isShortLayout ? undefined : t(isOnline ? 'buddies.lastKnown' : 'buddies.offline')}
    />
  );
}
