import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
  isDisabled?: boolean;
}

export function Chip({
  label,
  icon,
  role = 'radio',
  isSelected,
  onPress,
  isDisabled,
}: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primaryStrong' : 'onSurface';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="labelStrong" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {
    borderWidth: 2,
    paddingHorizontal: SPACING.md + 1,
    borderColor: colors.primaryStrong,
    backgroundColor: colors.primaryContainer,
  },
}));
