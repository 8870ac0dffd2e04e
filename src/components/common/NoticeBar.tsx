import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsLandscapePhone } from '../../hooks/useIsShortLayout';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { FLOATING_SHADOW, FORM_MAX_WIDTH, RADII, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SlideInView } from './SlideInView';

/** The height of the map's top row and its first line of chips, which hold SOS and Hide. */
const TOP_OFFSET = 118;
/** In landscape the chips are beside the top row. */
const LANDSCAPE_TOP_OFFSET = 72;

/** Shows the notice store's text above every screen. Touches pass through it. */
export function NoticeBar(): ReactElement | null {
  const styles = useStyles();
  // An inverted bar would be the brightest area of a dark screen.
  const contentColor = useTheme().name === 'light' ? 'surface' : 'onSurface';
  const insets = useSafeAreaInsets();
  const topOffset = useIsLandscapePhone() ? LANDSCAPE_TOP_OFFSET : TOP_OFFSET;
  const text = useAppStore('notices', state => state.text);
  useAnnouncement(text);
  if (!text) {
    return null;
  }
  return (
    <View pointerEvents="none" style={[styles.container, { top: insets.top + topOffset }]}>
      <SlideInView role="alert" style={styles.bar}>
        <Icon name="information-outline" size={20} color={contentColor} />
        <AppText variant="labelStrong" color={contentColor} style={styles.text}>
          {text}
        </AppText>
      </SlideInView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, name }) => ({
  container: { position: 'absolute', left: SPACING.md, right: SPACING.md, alignItems: 'center' },
  bar: {
    maxWidth: FORM_MAX_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: name === 'light' ? colors.onSurface : colors.outline,
    backgroundColor: name === 'light' ? colors.onSurface : colors.surfaceVariant,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexShrink: 1 },
}));
