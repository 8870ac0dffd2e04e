import { parseAngles } from './parseAngles';
import { checkRange, type CoordinateResult } from './result';

const LINK_PATTERN = /(?:https?:\/\/|geo:|www\.|maps\.|goo\.gl\/)\S+/;
const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = `${NUMBER}, *${NUMBER}`;
const POSITION_PARAMETER = '[?&#](?:q|query|coordinate|ll|destination|daddr)=';

/** Each captures the latitude, then the longitude. */
const PIN_PATTERNS = [
  `.*!3d${NUMBER}!4d${NUMBER}`,
  `${POSITION_PARAMETER}(?:loc: *)?${PAIR}(?:$|[&#]| *[(])`,
  `[?&]m?lat(?:itude)?=${NUMBER}&m?(?:lon|lng|longitude)=${NUMBER}`,
  `/(?:place|search)/${PAIR}(?:$|[/?])`,
  `^geo:(?!0, *0(?:$|[?;]))${PAIR}`,
].map(source => new RegExp(source));
const WRITTEN_PIN_PATTERN = new RegExp(`(?:${POSITION_PARAMETER}|/place/)([^&/?]*°[^&/?]*)`);
const VIEWPORT_PATTERNS = [
  `/@${PAIR}`,
  `[?&]center=${PAIR}`,
  String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`,
].map(source => new RegExp(source));

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link.replace(/\+/g, ' '));
  } catch {
    return link;
  }
}

function matchPosition(link: string, patterns: RegExp[]): CoordinateResult | null {
  const match = patterns.map(pattern => pattern.exec(link)).find(Boolean);
  return match ? checkRange({ lat: Number(match[1]), lon: Number(match[2]) }) : null;
}

/** Reads a map link anywhere in lower-case text. Returns null when the text has no link. */
export function parseLink(text: string): CoordinateResult | null {
  // A link that was typed, or broken by a messenger, can have a space after its comma.
  const encodedLink = LINK_PATTERN.exec(text.replace(/, (?=-?\d)/g, ','))?.[0];
  if (!encodedLink) {
    return null;
  }
  const link = decodeLink(encodedLink.replace(/[.,>]+$/, '')).toLowerCase();
  const writtenPin = WRITTEN_PIN_PATTERN.exec(link)?.[1];
  // The viewport of a directions link is neither of its ends.
  const viewport = link.includes('/dir/') ? null : matchPosition(link, VIEWPORT_PATTERNS);
  return (
    matchPosition(link, PIN_PATTERNS) ??
    (writtenPin ? parseAngles(writtenPin) : viewport) ?? { error: 'linkWithoutCoordinates' }
  );
}
