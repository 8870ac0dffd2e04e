import { useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import type { SosHandlers } from './useSosTrigger';

const HOLD_DURATION_MS = 1500;
export const SOS_TARGET_SIZE = 56;

export function SosHoldButton({
  label,
  onHold,
  onTap,
}: SosHandlers & { label: string }): ReactElement {
  const styles = useStyles();
  const [progress] = useState(() => new Animated.Value(0));

  function startProgress(): void {
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }

  function completeHold(): void {
    progress.setValue(0);
    onHold();
  }

  return (
    <Touchable
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={startProgress}
      onPressOut={() => progress.setValue(0)}
      onLongPress={completeHold}
      onPress={() => onTap()}
      style={styles.button}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.progress, { transform: [{ scaleX: progress }] }]}
      />
      <Icon name="alarm-light-outline" color="onSafety" />
      <AppText
        variant="subheading"
        color="onSafety"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: SOS_TARGET_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.safety,
    overflow: 'hidden',
  },
  progress: { backgroundColor: colors.onSafety, opacity: 0.3, transformOrigin: 'left' },
  label: { flexShrink: 1 },
}));
