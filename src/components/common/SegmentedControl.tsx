import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value extends string | number> {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  getOptionLabel(option: Value): string;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            options.length === 2 && styles.half,
            option === value && styles.selected,
          ]}
        >
          <AppText
            variant="labelStrong"
            color={option === value ? 'primaryStrong' : 'onSurfaceVariant'}
            isCentered
          >
            {getOptionLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', borderRadius: RADII.pill, backgroundColor: colors.surfaceVariant },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  half: { flexBasis: 0 },
  selected: { borderColor: colors.primaryStrong, backgroundColor: colors.primaryContainer },
}));
