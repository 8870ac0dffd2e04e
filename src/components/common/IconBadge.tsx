import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../styles/colors';
import { RADII } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  color?: ColorToken;
  fill?: ColorToken;
}

/** The round icon that leads a row or a card. */
export function IconBadge({
  icon,
  color = 'primaryStrong',
  fill = 'primaryContainer',
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
