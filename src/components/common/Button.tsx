import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../styles/colors';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outlined' | 'text' | 'safety' | 'danger';

interface ButtonColors {
  content: ColorToken;
  fill?: ColorToken;
  border?: ColorToken;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  outlined: { content: 'onSurface', border: 'outline' },
  text: { content: 'primaryStrong' },
  safety: { content: 'onSafety', fill: 'safety' },
  danger: { content: 'onError', fill: 'error' },
};

/** A dark label on a translucent fill would be unreadable in the dark and night themes. */
const DISABLED_FILL_COLORS: ButtonColors = { content: 'onSurfaceVariant', fill: 'divider' };

interface Props {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares a row's free width with its flexible siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  isFlexible,
}: Props): ReactElement {
  const { colors } = useTheme();
  const hasDisabledFill = isDisabled && !!VARIANT_COLORS[variant].fill;
  const { content, fill, border } = hasDisabledFill
    ? DISABLED_FILL_COLORS
    : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        hasDisabledFill && styles.opaque,
        isFlexible && styles.flexible,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <AppText
        variant="button"
        color={content}
        isCentered
        maxFontSizeMultiplier={isFlexible ? 1.3 : 2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  opaque: { opacity: 1 },
  flexible: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
