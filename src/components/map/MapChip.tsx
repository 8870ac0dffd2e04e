import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import type { ColorToken } from '../../styles/colors';
import { FLOATING_SHADOW, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Props {
  icon: IconName;
  iconColor?: ColorToken;
  iconRotationDeg?: number;
  text: string;
  /** For a screen reader, when `text` is too terse. */
  label?: string;
  /** Fills the chip with the safety color. */
  isAlert?: boolean;
  onPress?(): void;
}

/** A status in the row at the top of the map. */
export function MapChip({
  icon,
  iconColor = 'primaryStrong',
  iconRotationDeg,
  text,
  label,
  isAlert,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const chip = (
    <View style={[styles.chip, isAlert && styles.alert]}>
      <Icon
        name={icon}
        size={16}
        color={isAlert ? 'onSafety' : iconColor}
        rotationDeg={iconRotationDeg}
      />
      <AppText
        variant="labelStrong"
        color={isAlert ? 'onSafety' : 'onSurface'}
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      {chip}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} pointerEvents="none" style={styles.target}>
      {chip}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The touch target is taller than the chip; the negative margin keeps the row compact.
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    marginVertical: -SPACING.xs,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 7,
    paddingRight: 9,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  alert: { borderColor: colors.safety, backgroundColor: colors.safety },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
