import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../common/LinkRow';

export function GpsSourceRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="satellite-variant"
      title={t('gpsSource.title')}
      subtitle={t('gpsSource.summary')}
      onPress={() => navigation.navigate('GpsSource')}
    />
  );
}
