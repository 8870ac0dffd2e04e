import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { IconBadge } from '../components/common/IconBadge';
import { ListRow } from '../components/common/ListRow';
import { RidgeIllustration } from '../components/common/RidgeIllustration';
import { Column } from '../components/common/Stack';
import { useAppStore } from '../hooks/useAppStore';
import { useIsShortLayout } from '../hooks/useIsShortLayout';
import { createThemedStyles } from '../hooks/useTheme';
import { FORM_MAX_WIDTH, SPACING } from '../styles/theme';

const FEATURES = [
  { key: 'charts', icon: 'terrain' },
  { key: 'navigation', icon: 'navigation-variant' },
  { key: 'buddies', icon: 'account-group' },
] as const;

export function IntroductionScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortLayout = useIsShortLayout();
  const requestPermission = useAppStore('permissions', state => state.requestPermission);
  const updateSettings = useAppStore('settings', state => state.updateSettings);

  function finishIntroduction(): void {
    updateSettings({ hasSeenIntroduction: true });
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        {!isShortLayout && <RidgeIllustration icon="binoculars" />}
        <Column gap="xs">
          <AppText role="heading" variant="title" color="primaryStrong" isCentered>
            {t('about.appName')}
          </AppText>
          <AppText variant="button" isCentered>
            {t('onboarding.title')}
          </AppText>
        </Column>
        <Column>
          {FEATURES.map(({ key, icon }) => (
            <ListRow
              key={key}
              leading={<IconBadge icon={icon} />}
              title={t(`onboarding.${key}.title`)}
              subtitle={t(`onboarding.${key}.description`)}
            />
          ))}
        </Column>
        <Column gap="sm">
          <AppText variant="label" color="onSurfaceVariant" isCentered>
            {t('onboarding.locationReason')}
          </AppText>
          <Button
            icon="crosshairs-gps"
            label={t('onboarding.allowLocation')}
            onPress={() => requestPermission('location').then(finishIntroduction)}
          />
          <Button variant="text" label={t('onboarding.skip')} onPress={finishIntroduction} />
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    alignSelf: 'center',
    padding: SPACING.lg,
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
  },
}));
