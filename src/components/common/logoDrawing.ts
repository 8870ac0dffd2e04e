interface LogoShape {
  path: string;
  color: string;
  /** A shape with a stroke width is a line; any other is filled. */
  strokeWidth?: number;
}

/** The side of the square that the paths are drawn in. */
export const LOGO_SIZE = 100;

export const LOGO_BACKGROUND_COLOR = '#04282A';

/** Three contour lines of a ridge, the antler tine that grows from the highest, and a blaze. */
export const LOGO_SHAPES: LogoShape[] = [
  { path: 'M35 88L45 76.5L56 88', color: '#128079', strokeWidth: 6.5 },
  { path: 'M21 88L44.6 61L59 76L64 73L77 88', color: '#22B3A7', strokeWidth: 6.5 },
  { path: 'M7 88L44.2 45.5L60.5 62.5L66 59.5L91 88', color: '#5CE6D8', strokeWidth: 6.5 },
  {
    path: 'M41.7 43.4C45 39.7 48 37.3 51.5 35.3C54.5 29 54.5 21 52.5 13Q53 10.5 54.8 12.5C59 19 60.5 26 60 32C73 28.5 81 22 83.5 8Q85 5.5 86 8.2C86 25 77 34 63 38C56 40 51.5 42.5 46.7 47.6Z',
    color: '#5CE6D8',
  },
  { path: 'M25 24L32 33L25 42L18 33Z', color: '#FF6700' },
];
