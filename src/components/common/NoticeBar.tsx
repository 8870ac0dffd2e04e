import { getFocusedRouteNameFromRoute, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsLandscapePhone } from '../../hooks/useIsShortLayout';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { FLOATING_SHADOW, FORM_MAX_WIDTH, RADII, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SlideInView } from './SlideInView';

/** The height of the map's top row and its chips, which hold SOS and Hide. */
const MAP_HEADER_HEIGHT = 118;
/** In landscape the chips are beside the top row. */
const LANDSCAPE_MAP_HEADER_HEIGHT = 72;
/** Fits the narrowest map that stands beside a list on a phone in landscape. */
const WIDE_LAYOUT_MAX_WIDTH = 352;

/** Keeps the bar off SOS and Hide: below the map's header, or over the title of another screen. */
function useTopOffset(): number {
  const isWideLayout = useIsWideLayout();
  const isLandscapePhone = useIsLandscapePhone();
  const isMapTab = useNavigationState(({ index, routes }) => {
    const route = routes[index];
    return route?.name === 'Tabs' && (getFocusedRouteNameFromRoute(route) ?? 'Map') === 'Map';
  });
  if (isWideLayout) {
    return MAP_HEADER_HEIGHT;
  }
  if (isMapTab) {
    return isLandscapePhone ? LANDSCAPE_MAP_HEADER_HEIGHT : MAP_HEADER_HEIGHT;
  }
  return SPACING.xs;
}

/** Shows the notice store's text above every screen. Touches pass through it. */
export function NoticeBar(): ReactElement | null {
  const styles = useStyles();
  // An inverted bar would be the brightest area of a dark screen.
  const contentColor = useTheme().name === 'light' ? 'surface' : 'onSurface';
  const insets = useSafeAreaInsets();
  const topOffset = useTopOffset();
  const isWideLayout = useIsWideLayout();
  const text = useAppStore('notices', state => state.text);
  useAnnouncement(text);
  if (!text) {
    return null;
  }
  return (
    <View
      pointerEvents="none"
      style={[
        styles.container,
        { top: insets.top + topOffset, right: insets.right + SPACING.md },
        isWideLayout ? styles.wideContainer : { left: insets.left + SPACING.md },
      ]}
    >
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
  container: { position: 'absolute', alignItems: 'center' },
  wideContainer: { width: WIDE_LAYOUT_MAX_WIDTH, alignItems: 'flex-end' },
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
