import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { LinkRow } from '../common/LinkRow';

export function AboutRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { version } = useServices().config;
  return (
    <LinkRow
      icon="information-outline"
      title={t('about.title')}
      subtitle={t('about.rowSubtitle', { version })}
      onPress={() => navigation.navigate('About')}
    />
  );
}
