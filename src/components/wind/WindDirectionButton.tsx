import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { WindDirection } from '../../domain/point';
import { createThemedStyles } from '../../hooks/useTheme';
import { RADII, TOUCH_TARGET_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface Props {
  direction: WindDirection;
  isSelected: boolean;
  onSelect(direction: WindDirection): void;
  style?: StyleProp<ViewStyle>;
}

export function WindDirectionButton({
  direction,
  isSelected,
  onSelect,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={t(`wind.directions.${direction}`)}
      aria-checked={isSelected}
      onPress={() => onSelect(direction)}
      style={[styles.button, style, isSelected && styles.selected]}
    >
      <AppText
        variant="labelStrong"
        maxFontSizeMultiplier={1.3}
        color={isSelected ? 'onPrimary' : 'onSurface'}
      >
        {direction}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
