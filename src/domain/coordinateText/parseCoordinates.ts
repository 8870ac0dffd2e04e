import { parseAngles } from './parseAngles';
import { parseGrid } from './parseGrid';
import { parseLink } from './parseLink';
import type { CoordinateResult } from './result';

const MAX_TEXT_LENGTH = 2000;
/** "Truck: 46.87, -113.99". An axis, a hemisphere or a grid name before a colon is no caption. */
const CAPTION_PATTERN = /^(?!(?:lat|lon|lng)|(?:[nsewxy]|north|south|east|west) ?:)[^\d:]+: ?/;

function normalizeText(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[’‘′´`]/g, "'")
    .replace(/[”“″]/g, '"')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Reads a coordinate as people type or paste it. Ambiguous text gives an error, never a guess. */
export function parseCoordinates(rawText: string): CoordinateResult {
  if (rawText.length > MAX_TEXT_LENGTH) {
    return { error: 'unrecognized' };
  }
  const text = normalizeText(rawText);
  const uncaptionedText = text.replace(CAPTION_PATTERN, '');
  return parseLink(text) ?? parseGrid(uncaptionedText) ?? parseAngles(uncaptionedText);
}

/** Whether text that does not parse is a coordinate being typed, which is not sent to the server. */
export function isPartialCoordinate(rawText: string): boolean {
  const text = normalizeText(rawText);
  const hasWord = /[a-z]{2}/.test(text);
  return hasWord ? /\d[.:]\d|°|\d{5}|^\d+ ?[a-z] ?[a-z]{2} ?\d/.test(text) : /\d/.test(text);
}
