import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

const STEPS = [
  { name: 'pair', icon: 'numeric-1-circle' },
  { name: 'select', icon: 'numeric-2-circle' },
  { name: 'verify', icon: 'numeric-3-circle' },
] as const;

export function ReceiverSteps(): ReactElement {
  const { t } = useTranslation();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return (
    <Section title={t('gpsSource.pairing')}>
      {STEPS.map(({ name, icon }) => (
        <ListRow
          key={name}
          leading={<Icon name={icon} color="primaryStrong" />}
          title={t(`gpsSource.steps.${name}.title`)}
          subtitle={t(`gpsSource.steps.${name}.${platform}`)}
        />
      ))}
    </Section>
  );
}
