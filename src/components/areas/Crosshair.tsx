import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import type { EdgePadding } from '../../interfaces/MapRenderer';

const SIZE = 48;
const PATH = 'M24 3v9M24 36v9M3 24h9M36 24h9';

/** Marks the center of the map's uncovered part. */
export function Crosshair({ padding }: { padding: EdgePadding }): ReactElement {
  const { mapColors } = useTheme();
  return (
    <View aria-hidden pointerEvents="none" style={[styles.area, padding]}>
      <Svg width={SIZE} height={SIZE}>
        <Path d={PATH} stroke={mapColors.casing} strokeWidth={5} strokeLinecap="round" />
        <Path d={PATH} stroke={mapColors.band} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
