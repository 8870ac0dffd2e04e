import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { SOS_TARGET_SIZE } from './SosHoldButton';

const APPEARANCES = {
  sos: { icon: 'alarm-light', color: 'onSos', fill: 'sos' },
  overdue: { icon: 'timer-alert-outline', color: 'onSafety', fill: 'safety' },
} as const;

interface Props {
  kind: keyof typeof APPEARANCES;
  title: string;
  details: string;
  onPress(): void;
}

export function AlertBanner({ kind, title, details, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const { icon, color, fill } = APPEARANCES[kind];
  return (
    <Touchable
      aria-live="assertive"
      onPress={onPress}
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={28} color={color} />
      <Column isFlexible>
        <AppText variant="subheading" color={color} numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <AppText variant="label" color={color} numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {details}
        </AppText>
      </Column>
      <Icon name="chevron-right" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SOS_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
});
