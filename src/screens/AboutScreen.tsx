import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { LinkRow } from '../components/common/LinkRow';
import { ListRow } from '../components/common/ListRow';
import { Logo } from '../components/common/Logo';
import { Section } from '../components/common/Section';
import { Column } from '../components/common/Stack';
import { StackScreen } from '../components/common/StackScreen';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';

const CREDITS = ['usgs', 'osm', 'openFreeMap', 'geoNames', 'wmm'] as const;
const FONTS = ['text', 'icons'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { config } = useServices();
  const { colors, name: themeName } = useTheme();
  return (
    <StackScreen title={t('about.title')}>
      <Column gap="sm" style={styles.identity}>
        <Logo size={88} tintColor={themeName === 'night' ? colors.primaryStrong : undefined} />
        <AppText variant="heading">{t('about.appName')}</AppText>
        <AppText variant="label" color="onSurfaceVariant">
          {t('about.version', { version: config.version })}
        </AppText>
      </Column>
      <AppText variant="label" isCentered>
        {t('about.safety')}
      </AppText>
      <Section title={t('about.creditsTitle')}>
        {CREDITS.map(key => (
          <ListRow
            key={key}
            title={t(`about.credits.${key}.title`)}
            subtitle={t(`about.credits.${key}.description`)}
          />
        ))}
      </Section>
      <Section title={t('about.fontsTitle')}>
        {FONTS.map(key => (
          <ListRow
            key={key}
            title={t(`about.fonts.${key}.title`)}
            subtitle={t(`about.fonts.${key}.description`)}
          />
        ))}
      </Section>
      <Section>
        <LinkRow
          icon="license"
          title={t('about.licensesTitle')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </Section>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: 'center' } });
