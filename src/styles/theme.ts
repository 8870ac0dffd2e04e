import type { TextStyle } from 'react-native';
import {
  DARK_COLORS,
  DAY_MAP_COLORS,
  LIGHT_COLORS,
  NIGHT_COLORS,
  NIGHT_MAP_COLORS,
  type Colors,
  type MapColors,
} from './colors';

export type ThemeName = 'light' | 'dark' | 'night';

export interface Theme {
  name: ThemeName;
  colors: Colors;
  mapColors: MapColors;
}

export const THEMES: Record<ThemeName, Theme> = {
  light: { name: 'light', colors: LIGHT_COLORS, mapColors: DAY_MAP_COLORS },
  dark: { name: 'dark', colors: DARK_COLORS, mapColors: DAY_MAP_COLORS },
  night: { name: 'night', colors: NIGHT_COLORS, mapColors: NIGHT_MAP_COLORS },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { input: 12, card: 16, sheet: 20, pill: 999 } as const;
export const TOUCH_TARGET_SIZE = 48;
export const WIDE_LAYOUT_MIN_WIDTH = 768;
export const SIDE_PANEL_WIDTH = 380;
export const FORM_MAX_WIDTH = 480;
export const FLOATING_SHADOW = '0 2px 8px rgba(6, 19, 20, 0.24)';
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;

const TITLE_FONT_FAMILY = 'Comfortaa-Bold';

export const TYPOGRAPHY = {
  title: { fontFamily: TITLE_FONT_FAMILY, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: TITLE_FONT_FAMILY, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: TITLE_FONT_FAMILY, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: TITLE_FONT_FAMILY, fontSize: 16, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  label: { fontSize: 14, lineHeight: 20 },
  labelStrong: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  figure: { fontSize: 30, lineHeight: 36, fontWeight: '700', fontVariant: ['tabular-nums'] },
  figureSmall: { fontSize: 20, lineHeight: 26, fontWeight: '700', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
