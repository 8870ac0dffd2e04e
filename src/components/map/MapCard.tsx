import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useIsLandscapePhone, useIsShortLayout } from '../../hooks/useIsShortLayout';
import { createThemedStyles } from '../../hooks/useTheme';
import { FLOATING_SHADOW, RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { SlideInView } from '../common/SlideInView';
import { Column, Row } from '../common/Stack';
import { CardExpansionContext, MapCardDetailsToggle, useIsCardCollapsed } from './MapCardDetails';

interface Props {
  /** Rendered below `children`, outside the scroll view. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The floating card at the bottom of a map. `children` scroll when the screen is too short. */
export function MapCard({ actions, children }: Props): ReactElement {
  const styles = useStyles();
  const padding = useIsLandscapePhone() ? SPACING.sm : SPACING.md;
  const [isExpanded, setIsExpanded] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // The tolerance absorbs the rounding of both heights to device pixels.
  const isOverflowing = viewportHeight > 0 && contentHeight > viewportHeight + 2;
  const expansion = useMemo(() => ({ isExpanded, setIsExpanded }), [isExpanded]);
  return (
    <CardExpansionContext value={expansion}>
      <SlideInView style={styles.card}>
        <ScrollView
          bounces={false}
          persistentScrollbar
          onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_, height) => setContentHeight(height)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.section,
            { paddingTop: padding, paddingBottom: actions ? SPACING.sm : padding },
          ]}
        >
          {children}
        </ScrollView>
        {actions && (
          <View
            style={[styles.section, { paddingBottom: padding }, isOverflowing && styles.divided]}
          >
            {actions}
          </View>
        )}
      </SlideInView>
    </CardExpansionContext>
  );
}

interface HeaderProps {
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** The card has `MapCardDetails`. In a short layout their toggle replaces `leading`. */
  hasDetails?: boolean;
  onClose?(): void;
}

export function MapCardHeader({
  leading,
  title,
  subtitle,
  trailing,
  hasDetails,
  onClose,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasToggle = useIsShortLayout() && hasDetails;
  const isCollapsed = useIsCardCollapsed() && hasDetails;
  return (
    <Row gap="md">
      {!hasToggle && leading}
      <Column isFlexible>
        <AppText role="heading" variant="subheading" numberOfLines={isCollapsed ? 1 : 2}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="label" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing}
      {(hasToggle || onClose) && (
        <View style={styles.headerButtons}>
          {hasToggle && <MapCardDetailsToggle />}
          {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        </View>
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
  section: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
  divided: { paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: colors.divider },
  headerButtons: { flexDirection: 'row', marginLeft: -SPACING.md, marginRight: -SPACING.sm },
}));
