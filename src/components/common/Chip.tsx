import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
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
  /** In a wrapping row, makes the chip one of this many equal columns. */
  columnCount?: number;
}

/** With the row's gaps, this basis fits `columnCount` chips and not one more. */
function getColumnStyle(columnCount: number): ViewStyle {
  return { flexGrow: 1, flexBasis: `${100 / (columnCount + 1)}%` };
}

export function Chip({
  label,
  icon,
  role = 'radio',
  isSelected,
  onPress,
  isDisabled,
  columnCount,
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
      style={[styles.target, !!columnCount && getColumnStyle(columnCount)]}
    >
      <View
        style={[styles.chip, isSelected && styles.selected, !!columnCount && styles.columnChip]}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText
          variant="labelStrong"
          color={color}
          maxFontSizeMultiplier={columnCount ? 1.15 : 1.3}
        >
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
  columnChip: { paddingHorizontal: 0 },
  selected: {
    borderWidth: 2,
    paddingHorizontal: SPACING.md + 1,
    borderColor: colors.primaryStrong,
    backgroundColor: colors.primaryContainer,
  },
}));
