import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const HOLD_DURATION_MS = 1500;
export const SOS_TARGET_SIZE = 56;

/** A hold sends at once. A plain tap, which is all that a screen reader can do, asks first. */
export function SosHoldButton({ label, onSent }: { label: string; onSent?(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sendSos = useAppStore('sos', state => state.sendSos);
  const [progress] = useState(() => new Animated.Value(0));
  const [isConfirming, setIsConfirming] = useState(false);

  function startProgress(): void {
    Animated.timing(progress, {
      toValue: 1,
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }

  function raiseSos(): void {
    setIsConfirming(false);
    progress.setValue(0);
    sendSos();
    onSent?.();
  }

  return (
    <>
      <Touchable
        delayLongPress={HOLD_DURATION_MS}
        onPressIn={startProgress}
        onPressOut={() => progress.setValue(0)}
        onLongPress={raiseSos}
        onPress={() => setIsConfirming(true)}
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
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('sos.confirmation.title')}
          message={t('sos.confirmation.message')}
          confirmLabel={t('sos.confirmation.confirm')}
          onConfirm={raiseSos}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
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
