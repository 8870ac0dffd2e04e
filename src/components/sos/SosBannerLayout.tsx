import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useHasOverdueBanner } from '../../hooks/useAlertBanners';
import { useAppStore } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { SPACING } from '../../styles/theme';
import { Column } from '../common/Stack';
import { OverdueBanners } from '../rollCall/OverdueBanners';
import { BuddySosBanner, OwnSosBanner } from './SosBanner';

/** Puts open alerts above every screen. The screens move down, so the banner covers no control. */
export function SosBannerLayout({
  isSosScreen,
  children,
}: {
  isSosScreen: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const ownAlert = useAppStore('sos', state => (isSosScreen ? null : state.ownAlert));
  const hasBuddyAlert = useAppStore('sos', state => state.buddyAlerts.length > 0);
  const hasOverdueBanner = useHasOverdueBanner();
  const hasBanner = hasOverdueBanner || hasBuddyAlert || ownAlert !== null;
  const remainingInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );
  const frame = useSafeAreaFrame();
  const [offsetY, setOffsetY] = useState(0);
  const remainingFrame = useMemo(
    () => ({ ...frame, y: frame.y + offsetY, height: frame.height - offsetY }),
    [frame, offsetY],
  );
  return (
    <Column isFlexible>
      {hasBanner && (
        <Column
          gap="xs"
          style={[
            styles.banners,
            {
              paddingTop: insets.top + SPACING.xs,
              paddingLeft: insets.left + SPACING.md,
              paddingRight: insets.right + SPACING.md,
            },
          ]}
        >
          {ownAlert && <OwnSosBanner alert={ownAlert} />}
          <BuddySosBanner />
          {hasOverdueBanner && <OverdueBanners />}
        </Column>
      )}
      <View style={styles.screens} onLayout={event => setOffsetY(event.nativeEvent.layout.y)}>
        <SafeAreaFrameContext value={remainingFrame}>
          <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screens: { flex: 1 },
  banners: { paddingBottom: SPACING.xs, backgroundColor: colors.background },
}));
