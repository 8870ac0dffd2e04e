import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';

const WIDTH = 240;
const HEIGHT = 150;
export const RIDGE_ASPECT_RATIO = WIDTH / HEIGHT;
const FIR_POSITIONS = [
  { x: 28, y: 122, scale: 1.1 },
  { x: 46, y: 120, scale: 0.8 },
  { x: 192, y: 121, scale: 0.85 },
  { x: 210, y: 121, scale: 1.2 },
];

interface Props {
  icon: IconName;
  width?: number;
}

/** Ridges and firs, with a trail that leads to a pin holding `icon`. */
export function RidgeIllustration({ icon, width = WIDTH }: Props): ReactElement {
  const { colors } = useTheme();
  const sizeScale = width / WIDTH;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={width} height={HEIGHT * sizeScale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.primaryContainer} />
        <Circle cx={194} cy={40} r={15} fill={colors.primary} opacity={0.5} />
        <Path
          d="M0 86 34 50 56 70 78 56 124 94 166 58 186 76 204 64 240 90V150H0Z"
          fill={colors.primary}
          opacity={0.4}
        />
        <Path
          d="M0 104C36 84 66 96 104 92S190 84 240 102V150H0Z"
          fill={colors.primary}
          opacity={0.55}
        />
        <Path
          d="M0 122C50 110 84 122 128 120S200 112 240 120V150H0Z"
          fill={colors.primaryStrong}
          opacity={0.3}
        />
        <Path
          d="M84 152C92 134 150 138 142 120S118 108 120 98"
          fill="none"
          stroke={colors.primaryStrong}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="1 7"
        />
        {FIR_POSITIONS.map(({ x, y, scale }) => (
          <Path
            key={x}
            d="M0-34 8-20H4L12-6H2V0H-2V-6H-12L-4-20H-8Z"
            transform={`translate(${x} ${y}) scale(${scale})`}
            fill={colors.primaryStrong}
          />
        ))}
        <Path
          d="M120 92 101 71A27 27 0 1 1 139 71Z"
          fill={colors.primaryStrong}
          stroke={colors.surface}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.icon, { top: 38 * sizeScale }]}>
        <Icon name={icon} size={28 * sizeScale} color="surface" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: 28, overflow: 'hidden' },
  icon: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
