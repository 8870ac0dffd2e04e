import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { IconBadge } from '../components/common/IconBadge';
import { ListRow } from '../components/common/ListRow';
import { NoticeSlot } from '../components/common/NoticeSlot';
import { RidgeIllustration } from '../components/common/RidgeIllustration';
import { Section } from '../components/common/Section';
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
  const { width, height } = useWindowDimensions();
  const requestPermission = useAppStore('permissions', state => state.requestPermission);
  const updateSettings = useAppStore('settings', state => state.updateSettings);

  function finishIntroduction(): void {
    updateSettings({ hasSeenIntroduction: true });
  }

  const heading = (
    <Column gap="lg">
      {!isShortLayout && <RidgeIllustration icon="binoculars" />}
      <Column gap="xs">
        <AppText
          role="heading"
          variant="title"
          color="primaryStrong"
          isCentered
          maxFontSizeMultiplier={1.15}
        >
          {t('about.appName')}
        </AppText>
        <AppText variant="button" isCentered maxFontSizeMultiplier={1.15}>
          {t('onboarding.title')}
        </AppText>
      </Column>
    </Column>
  );
  const features = (
    <Section>
      {FEATURES.map(({ key, icon }) => (
        <ListRow
          key={key}
          leading={<IconBadge icon={icon} />}
          title={t(`onboarding.${key}.title`)}
          subtitle={t(`onboarding.${key}.description`)}
        />
      ))}
    </Section>
  );
  const actions = (
    <Column gap="sm">
      <NoticeSlot />
      <AppText variant="label" color="onSurfaceVariant" isCentered maxFontSizeMultiplier={1.3}>
        {t('onboarding.locationReason')}
      </AppText>
      <Button
        icon="crosshairs-gps"
        label={t('onboarding.allowLocation')}
        onPress={() => requestPermission('location').then(finishIntroduction)}
      />
      <Button variant="text" label={t('onboarding.skip')} onPress={finishIntroduction} />
    </Column>
  );

  if (width > height) {
    return (
      <SafeAreaView style={[styles.screen, styles.columns]}>
        <ScrollView style={styles.column} contentContainerStyle={styles.content}>
          {heading}
          {isShortLayout && actions}
        </ScrollView>
        <ScrollView style={styles.column} contentContainerStyle={styles.content}>
          {features}
          {!isShortLayout && actions}
        </ScrollView>
      </SafeAreaView>
    );
  }
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={[styles.centered, styles.content]}>
        {heading}
        {features}
      </ScrollView>
      <View style={styles.footer}>
        <View style={[styles.centered, styles.footerContent]}>{actions}</View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  columns: { flexDirection: 'row', justifyContent: 'center' },
  column: { flex: 1, maxWidth: FORM_MAX_WIDTH },
  centered: { width: '100%', maxWidth: FORM_MAX_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg, gap: SPACING.lg },
  footer: { borderTopWidth: 1, borderColor: colors.divider },
  footerContent: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
