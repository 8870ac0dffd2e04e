import type { ReactElement } from 'react';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { RADII } from '../../styles/theme';
import type { Coordinate } from '../../utils/geodesy';
import { projectToPlane, type PlanePoint } from '../../utils/localPlane';

const SIZE = 64;
const INSET = 11;

export type PathKind = 'route' | 'track';

/** North up and centered, with one scale for both axes. */
function fitToSquare(path: Coordinate[]): PlanePoint[] {
  const points = path.map(coordinate => projectToPlane(coordinate, path[0] ?? coordinate));
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = (SIZE - 2 * INSET) / Math.max(maxX - minX, maxY - minY, 1);
  return points.map(({ x, y }) => ({
    x: SIZE / 2 + (x - (minX + maxX) / 2) * scale,
    y: SIZE / 2 - (y - (minY + maxY) / 2) * scale,
  }));
}

export function PathThumbnail({
  kind,
  previewPath,
}: {
  kind: PathKind;
  previewPath: Coordinate[];
}): ReactElement {
  const { colors, mapColors } = useTheme();
  const points = fitToSquare(previewPath);
  const line = {
    points: points.map(({ x, y }) => `${x},${y}`).join(' '),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const start = points[0];
  const end = points[points.length - 1];
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Rect width={SIZE} height={SIZE} rx={RADII.input} fill={colors.surfaceVariant} />
      <Polyline {...line} stroke={mapColors.casing} strokeWidth={5} />
      <Polyline {...line} stroke={mapColors[kind]} strokeWidth={3} />
      {start && (
        <Circle
          cx={start.x}
          cy={start.y}
          r={3.5}
          fill={colors.surfaceVariant}
          stroke={colors.onSurface}
          strokeWidth={1.5}
        />
      )}
      {end && (
        <Circle
          cx={end.x}
          cy={end.y}
          r={3.5}
          fill={colors.onSurface}
          stroke={colors.surfaceVariant}
          strokeWidth={1.5}
        />
      )}
    </Svg>
  );
}
