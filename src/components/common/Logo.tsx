import type { ReactElement } from 'react';
import Svg, { Path, Rect, G } from 'react-native-svg';
import { LOGO_BACKGROUND_COLOR, LOGO_SHAPES, LOGO_SIZE } from './logoDrawing';

interface LogoProps {
  size: number;
  /** Draws the mark alone in one color, as the night theme needs. Without it, the app icon. */
  tintColor?: string;
}

export function Logo({ size, tintColor }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`} aria-hidden>
      {!tintColor && (
        <Rect width={LOGO_SIZE} height={LOGO_SIZE} rx={22} fill={LOGO_BACKGROUND_COLOR} />
      )}
      <G transform="translate(12 12) scale(0.76)">
        {LOGO_SHAPES.map(({ path, color, strokeWidth }) => (
          <Path
            key={path}
            d={path}
            fill={strokeWidth ? 'none' : (tintColor ?? color)}
            stroke={tintColor ?? color}
            strokeWidth={strokeWidth ?? 0}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </G>
    </Svg>
  );
}
