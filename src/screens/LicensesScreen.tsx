import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import licenses from '../assets/licenses.json';
import { ListRow } from '../components/common/ListRow';
import { Section } from '../components/common/Section';
import { StackScreen } from '../components/common/StackScreen';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('about.licensesTitle')}>
      {/* No row is a control, so a keyboard needs this stop to scroll the list. */}
      <View tabIndex={0}>
        <Section>
          {licenses.map(({ name, license, copyright }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={[license, copyright].filter(Boolean).join(' · ')}
            />
          ))}
        </Section>
      </View>
    </StackScreen>
  );
}
