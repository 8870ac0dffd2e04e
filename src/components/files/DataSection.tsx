import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../common/LinkRow';
import { Section } from '../common/Section';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('files.section')}>
      <LinkRow
        icon="file-import-outline"
        title={t('files.import.title')}
        subtitle={t('files.import.summary')}
        onPress={() => navigation.navigate('Import')}
      />
      <LinkRow
        icon="file-export-outline"
        title={t('files.export.title')}
        subtitle={t('files.export.summary')}
        onPress={() => navigation.navigate('Export')}
      />
    </Section>
  );
}
