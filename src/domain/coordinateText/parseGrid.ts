import Mgrs, { Utm } from 'geodesy/mgrs.js';
import { getLatitudeBand } from '../../utils/formatCoordinates';
import type { CoordinateResult } from './result';

const ZONE = String.raw`(?:(?:UTM|MGRS|USNG|ZONE):? ?)*(\d{1,2}) ?`;
const METERS = String.raw`(?:E:? ?)?(\d{6,7}(?:\.\d+)?) ?M? ?E?[ ,/]+(?:N:? ?)?(\d{5,8}(?:\.\d+)?) ?M? ?N?`;
const SQUARE = String.raw`([A-Z])([A-Z]) ?(\d{2,5} \d{2,5}|\d{4,10})`;
const UTM_PATTERN = new RegExp(`^${ZONE}([A-Z])?(?:ORTH)?[ ,]+${METERS}$`);
const MGRS_PATTERN = new RegExp(`^${ZONE}([A-Z]) ?${SQUARE}$`);
const ZONELESS_PATTERN = new RegExp(
  String.raw`^(?:(?:UTM:? ?)?${METERS}|[A-Z]{2} ?(?:\d{3,5} \d{3,5}|\d{6,10}))$`,
);
/** A rounded position, or the center of a coarse square, may lie just across its band's edge. */
const BAND_TOLERANCE_DEG = 0.01;

function convertUtm(utm: Utm, band: string | null): CoordinateResult {
  const { lat, lon } = utm.toLatLon();
  const nearbyBands = [lat - BAND_TOLERANCE_DEG, lat + BAND_TOLERANCE_DEG].map(getLatitudeBand);
  return band === null || nearbyBands.includes(band) ? { lat, lon } : { error: 'invalidGrid' };
}

function parseUtm([, zone, letter = 'N', easting, northing]: string[]): CoordinateResult {
  const utm = new Utm(Number(zone), letter < 'N' ? 'S' : 'N', Number(easting), Number(northing));
  // N can be the band or the hemisphere, and both mean north. S is always the band.
  return convertUtm(utm, letter === 'N' ? null : letter);
}

function parseMgrs([
  ,
  zone,
  band = '',
  column = '',
  row = '',
  digits = '',
]: string[]): CoordinateResult {
  const [easting = '', northing = ''] = digits.includes(' ')
    ? digits.split(' ')
    : [digits.slice(0, digits.length / 2), digits.slice(digits.length / 2)];
  if (easting.length !== northing.length) {
    return { error: 'invalidGrid' };
  }
  const squareM = 10 ** (5 - easting.length);
  const getCenterM = (text: string): number => (Number(text) + 0.5) * squareM;
  const mgrs = new Mgrs(Number(zone), band, column, row, getCenterM(easting), getCenterM(northing));
  return convertUtm(mgrs.toUtm(), band);
}

/** Reads UTM and MGRS (USNG) on WGS 84. Returns null for text of another kind. */
export function parseGrid(text: string): CoordinateResult | null {
  const upperCaseText = text.toUpperCase();
  const utmMatch = UTM_PATTERN.exec(upperCaseText);
  const mgrsMatch = MGRS_PATTERN.exec(upperCaseText);
  try {
    if (utmMatch) {
      return parseUtm(utmMatch);
    }
    if (mgrsMatch) {
      return parseMgrs(mgrsMatch);
    }
  } catch {
    // The geodesy constructors throw for a zone, letter or distance that is out of range.
    return { error: 'invalidGrid' };
  }
  return ZONELESS_PATTERN.test(upperCaseText) ? { error: 'missingZone' } : null;
}
