import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import licenses from '../assets/licenses.json';
import { ListRow } from '../components/common/ListRow';
import { Section } from '../components/common/Section';
import { StackScreen } from '../components/common/StackScreen';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('about.licensesTitle')}>
      <Section>
        {licenses.map(({ name, license, copyright }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={[license, copyright].filter(Boolean).join(' · ')}
          />
        ))}
      </Section>
    </StackScreen>
  );
}
