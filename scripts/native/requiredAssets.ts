import { findCaptures, readAppSource } from './project';

/** Both platforms find a font by a file name that equals its family name. */
export function listFontPaths(): string[] {
  const families = findCaptures(readAppSource(), /(?:fontFamily:|FONT_FAMILY =) '([^']+)'/g);
  return families.map(family => `src/assets/fonts/${family}.ttf`);
}

/** The directories behind the `asset://` URLs that MapLibre loads. */
export function listAssetDirectories(): string[] {
  return findCaptures(readAppSource(), /asset:\/\/(\w+)/g).map(name => `src/assets/${name}`);
}
