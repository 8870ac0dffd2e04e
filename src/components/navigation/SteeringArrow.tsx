import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useHeadingDeg } from '../../hooks/useHeadingDeg';
import { useTheme } from '../../hooks/useTheme';
import { RADII, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { roundBearing } from '../../utils/formatBearing';
import { Icon } from '../common/Icon';

/** Points relative to the way the user faces, or to the map while the heading is unknown. */
export function SteeringArrow({
  bearingDeg,
  isDimmed,
}: {
  bearingDeg: number;
  isDimmed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const headingDeg = useHeadingDeg();
  const mapBearingDeg = useAppStore('map', state => state.camera.bearingDeg);
  const degrees = roundBearing(bearingDeg - (headingDeg ?? mapBearingDeg));
  return (
    <View
      accessible
      role="img"
      aria-label={t(headingDeg === null ? 'navigation.turnAbsolute' : 'navigation.turnRelative', {
        degrees,
      })}
      style={[styles.disc, { backgroundColor: isDimmed ? colors.divider : colors.primary }]}
    >
      <Icon
        name="navigation"
        size={30}
        color={isDimmed ? 'onSurfaceVariant' : 'onPrimary'}
        rotationDeg={degrees}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
