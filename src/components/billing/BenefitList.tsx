import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';

const BENEFITS = [
  { key: 'charts', icon: 'terrain' },
  { key: 'navigation', icon: 'navigation-variant' },
  { key: 'tracks', icon: 'shoe-print' },
  { key: 'buddies', icon: 'account-group' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {BENEFITS.map(({ key, icon }) => (
        <Row key={key} gap="md">
          <Icon name={icon} color="primaryStrong" />
          <Column isFlexible>
            <AppText variant="label">{t(`paywall.benefits.${key}`)}</AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
