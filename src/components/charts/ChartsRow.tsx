import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { LinkRow } from '../common/LinkRow';

/** Opens the chart list. `onOpen` lets a sheet close itself first. */
export function ChartsRow({
  hasBadge,
  onOpen,
}: {
  hasBadge?: boolean;
  onOpen?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppStore(
    'charts',
    state => state.regions.filter(region => region.state === 'complete').length,
  );
  return (
    <LinkRow
      icon="download-circle-outline"
      hasBadge={hasBadge}
      title={t('charts.title')}
      subtitle={count === 0 ? t('charts.entry.none') : t('charts.entry.ready', { count })}
      onPress={() => {
        onOpen?.();
        navigation.navigate('Charts');
      }}
    />
  );
}
