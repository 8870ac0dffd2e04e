import { getDistanceM, type Coordinate } from '../utils/geodesy';
import { normalizeSearchText } from '../utils/normalizeSearchText';

/** A name from the gazetteer. */
export interface Place extends Coordinate {
  name: string;
  /** The GNIS feature class, such as Summit or Stream. */
  featureClass: string;
  county: string | null;
  state: string;
}

/** A place as it is stored with a chart region. */
export interface RegionPlace extends Place {
  stateCode: string | null;
  /** The name's normalized words and their abbreviations, separated by spaces. */
  searchTerms: string;
}

export function splitSearchWords(text: string): string[] {
  const joinedText = normalizeSearchText(text).replace(/[\u02bb\u2018]/g, '');
  return joinedText.match(/[a-z0-9]+/g) ?? [];
}

/** Within each name, orders the places nearest first. Each name keeps its positions in the list. */
export function sortEqualNamesByDistance(places: Place[], origin: Coordinate): Place[] {
  const remaining = [...places].sort(
    (first, second) => getDistanceM(origin, first) - getDistanceM(origin, second),
  );
  return places.flatMap(({ name }) =>
    remaining.splice(
      remaining.findIndex(place => place.name === name),
      1,
    ),
  );
}
