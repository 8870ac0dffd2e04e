import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useLocationStatus } from '../../hooks/useLocationStatus';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../common/Banner';

export function LocationBanner({ isFloating }: { isFloating?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const requestPermission = useAppStore('permissions', state => state.requestPermission);
  const status = useLocationStatus();
  const isShortLayout = useIsShortLayout();
  if (status === 'ready') {
    return null;
  }

  const settingsAction = {
    label: t('location.openSettings'),
    onPress: () => void permissions.openSystemSettings(),
  };
  const actions = {
    undetermined: { label: t('location.allow'), onPress: () => void requestPermission('location') },
    denied: settingsAction,
    approximate: settingsAction,
    servicesOff: settingsAction,
    searching: undefined,
  };
  return (
    <Banner
      isFloating={isFloating}
      tone="neutral"
      icon={
        status === 'searching' || status === 'approximate'
          ? 'crosshairs-question'
          : 'crosshairs-off'
      }
      title={t(status === 'approximate' ? 'location.approximateTitle' : 'location.mapReaderMode')}
      message={isFloating && isShortLayout ? undefined : t(`location.reasons.${status}`)}
      action={actions[status]}
    />
  );
}
