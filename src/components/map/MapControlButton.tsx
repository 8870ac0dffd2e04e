import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import type { ColorToken } from '../../styles/colors';
import { FLOATING_SHADOW, RADII } from '../../styles/theme';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export const MAP_CONTROL_SIZE = 50;

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  iconColor?: ColorToken;
  isActive?: boolean;
  isDisabled?: boolean;
}

export function MapControlButton({
  icon,
  label,
  onPress,
  iconColor = 'onSurface',
  isActive,
  isDisabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    // The opaque base keeps the map from showing through a disabled or pressed button.
    <View style={styles.base}>
      <Touchable
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.button, isActive && styles.active]}
      >
        <Icon name={icon} size={26} color={isActive ? 'onPrimary' : iconColor} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  base: { borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  button: {
    width: MAP_CONTROL_SIZE,
    height: MAP_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  active: { backgroundColor: colors.primary },
}));
