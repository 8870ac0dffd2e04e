import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SharingIndicator } from '../components/buddies/SharingIndicator';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { createThemedStyles } from '../hooks/useTheme';
import { RADII, SPACING } from '../styles/theme';
import type { TabParameters } from './parameters';

export const TAB_RAIL_WIDTH = 88;

const TAB_ICONS: Record<keyof TabParameters, IconName> = {
  Map: 'map-outline',
  Points: 'map-marker-outline',
  RoutesAndTracks: 'map-marker-path',
  Buddies: 'account-group-outline',
  Settings: 'cog-outline',
};

/** A bottom bar whose tabs are as wide as their labels need, or a side rail in the wide layout. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRail = useIsWideLayout();
  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabParameters;
    const isSelected = index === state.index;
    const color = isSelected ? 'primaryStrong' : 'onSurfaceVariant';
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={[styles.tab, isRail && styles.railTab]}
      >
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          <Icon name={TAB_ICONS[name]} color={color} />
          {name === 'Buddies' && <SharingIndicator />}
        </View>
        <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.15} isCentered>
          {t(`common.tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  });
  const edgePadding = { paddingBottom: insets.bottom, paddingLeft: insets.left };
  // Under an alert banner, a landscape phone is shorter than the rail.
  return isRail ? (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.rail, { width: TAB_RAIL_WIDTH + insets.left }]}
      contentContainerStyle={[styles.railContent, edgePadding, { paddingTop: insets.top }]}
    >
      <View role="tablist" style={[styles.railContent, styles.railTabs]}>
        {tabs}
      </View>
    </ScrollView>
  ) : (
    <View
      role="tablist"
      style={[
        styles.bar,
        edgePadding,
        { paddingLeft: insets.left + SPACING.xs, paddingRight: insets.right + SPACING.xs },
      ]}
    >
      {tabs}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, name }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  rail: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.surface },
  railContent: { flexGrow: 1 },
  railTabs: { justifyContent: 'center' },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: 6 },
  railTab: { maxHeight: 84, paddingHorizontal: SPACING.sm },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  // At night the fill and the tint are too faint to mark the open tab.
  selectedIndicator: {
    borderWidth: name === 'night' ? 1.5 : 0,
    borderColor: colors.primaryStrong,
    backgroundColor: colors.primaryContainer,
  },
}));
