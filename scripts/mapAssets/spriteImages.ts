import { mdiBinoculars, mdiCarPickup, mdiCorn, mdiPaw, mdiStar, mdiTent } from '@mdi/js';
import { POINT_CATEGORIES, type PointCategory } from '../../src/domain/point';

/** Sizes are in points. */
export interface SpriteImage {
  name: string;
  width: number;
  height: number;
  svgContent: string;
  /** Images with a corner radius stretch around their text. */
  cornerRadius?: number;
}

export const SPRITE_PALETTES = {
  day: {
    casing: '#061314',
    band: '#FFFFFF',
    pin: '#006B6B',
    position: '#1E88E5',
    stalePosition: '#6F8284',
    square: '#C9CED0',
    squareBorder: '#B4BBBE',
  },
  night: {
    casing: '#000000',
    band: '#FF5A48',
    pin: '#2B0403',
    position: '#FF5A48',
    stalePosition: '#000000',
    square: '#0A0A0A',
    squareBorder: '#3D0907',
  },
};

type Palette = typeof SPRITE_PALETTES.day;

const CATEGORY_ICON_PATHS: Record<PointCategory, string> = {
  stand: mdiBinoculars,
  feeder: mdiCorn,
  trail: mdiPaw,
  camp: mdiTent,
  parking: mdiCarPickup,
  other: mdiStar,
};

const PIN_PATH = 'M19 42.5 7.7 30.3A16 16 0 1 1 30.3 30.3Z';
const WEDGE_PATH = 'M28 3.5 37 19 28 16.5 19 19Z';

function drawCasedPath(path: string, fill: string, { casing, band }: Palette): string {
  return `<g stroke-linejoin="round">
    <path d="${path}" stroke="${casing}" stroke-width="4.5"/>
    <path d="${path}" fill="${fill}" stroke="${band}" stroke-width="2"/>
  </g>`;
}

export function createSpriteImages(palette: Palette): SpriteImage[] {
  const pins = POINT_CATEGORIES.map(category => ({
    name: `pin-${category}`,
    width: 38,
    height: 45,
    svgContent: `${drawCasedPath(PIN_PATH, palette.pin, palette)}
      <path d="${CATEGORY_ICON_PATHS[category]}" fill="${palette.band}" transform="translate(9.5 9.5) scale(0.79)"/>`,
  }));
  // The wedge turns about the center of its image, where the position dot is.
  const wedges = Object.entries({
    heading: palette.position,
    'heading-stale': palette.stalePosition,
  }).map(([name, fill]) => ({
    name,
    width: 56,
    height: 56,
    svgContent: drawCasedPath(WEDGE_PATH, fill, palette),
  }));
  return [
    ...pins,
    ...wedges,
    {
      name: 'label',
      width: 24,
      height: 16,
      cornerRadius: 6,
      svgContent: `<rect width="24" height="16" rx="6" fill="${palette.casing}"/>`,
    },
    // Transparent: it gives a circle layer, which has none, a collision box.
    { name: 'collision-box', width: 10, height: 10, svgContent: '' },
    {
      name: 'not-downloaded',
      width: 128,
      height: 128,
      svgContent: `<rect width="128" height="128" fill="${palette.square}" stroke="${palette.squareBorder}"/>`,
    },
  ];
}
