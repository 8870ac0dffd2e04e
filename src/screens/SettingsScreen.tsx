import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRow } from '../components/account/AccountRow';
import { BatterySaverRow } from '../components/battery/BatterySaverRow';
import { SubscriptionRow } from '../components/billing/SubscriptionRow';
import { ChartsRow } from '../components/charts/ChartsRow';
import { Section } from '../components/common/Section';
import { TabScreen } from '../components/common/TabScreen';
import { DataSection } from '../components/files/DataSection';
import { AboutRow } from '../components/settings/AboutRow';
import { BackgroundTrackingRow } from '../components/settings/BackgroundTrackingRow';
import { DisplaySection } from '../components/settings/DisplaySection';
import { GpsSourceRow } from '../components/settings/GpsSourceRow';
import { KeepAwakeRow } from '../components/settings/KeepAwakeRow';
import { TripCheckRow } from '../components/trip/TripCheckEntries';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen isScrollable title={t('settings.title')}>
      <Section title={t('settings.sections.account')}>
        <AccountRow />
        <SubscriptionRow />
      </Section>
      <Section title={t('settings.sections.field')}>
        <TripCheckRow />
        <ChartsRow />
        <GpsSourceRow />
        <BackgroundTrackingRow />
        <KeepAwakeRow />
        <BatterySaverRow />
      </Section>
      <DisplaySection />
      <DataSection />
      <Section>
        <AboutRow />
      </Section>
    </TabScreen>
  );
}
