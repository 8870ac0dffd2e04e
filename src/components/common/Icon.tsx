import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../styles/colors';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
  rotationDeg?: number;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'onSurface', rotationDeg }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={rotationDeg !== undefined && { transform: [{ rotate: `${rotationDeg}deg` }] }}
    />
  );
}
