import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useIsLandscapePhone } from '../../hooks/useIsShortLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { FLOATING_SHADOW, RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { SlideInView } from '../common/SlideInView';
import { Column, Row } from '../common/Stack';

/** The floating card at the bottom of a map. It scrolls when the screen is too short for it. */
export function MapCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isLandscapePhone = useIsLandscapePhone();
  return (
    <SlideInView style={styles.card}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isLandscapePhone && styles.compactContent]}
      >
        {children}
      </ScrollView>
    </SlideInView>
  );
}

interface HeaderProps {
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  onClose?(): void;
}

export function MapCardHeader({
  leading,
  title,
  subtitle,
  trailing,
  onClose,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md">
      {leading}
      <Column isFlexible>
        <AppText role="heading" variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="label" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
      {onClose && (
        <Column style={styles.close}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Column>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexShrink: 1,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
  compactContent: { paddingVertical: SPACING.sm },
  close: { marginHorizontal: -SPACING.sm },
}));
