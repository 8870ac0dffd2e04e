import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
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
  const hasOverdueHunter = useAppStore('overdue', state => state.hunters.length > 0);
  const hasBanner = hasOverdueHunter || hasBuddyAlert || ownAlert !== null;
  const remainingInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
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
          {hasOverdueHunter && <OverdueBanners />}
        </Column>
      )}
      <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banners: { paddingBottom: SPACING.sm, backgroundColor: colors.background },
}));
