/** One half of a coordinate, as written. */
export interface Angle {
  /** Degrees, then optionally minutes and seconds. */
  parts: number[];
  sign: string | undefined;
  hemisphere: string | undefined;
  label: string | undefined;
}

const MAX_TOKEN_COUNT = 24;
const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const TOKEN_PATTERN = /\d+(?:\.\d+)?|lat|lon|\S/g;
const ANGLE_PATTERN = new RegExp(
  `^(?:(lat|lon) )?(?:([nsew]) )?(?:([+-]) )?${NUMBER}(?: °)?` +
    `(?: ${NUMBER}(?: ')?(?: ${NUMBER}(?: ")?)?)?(?: ([nsew]))?(?: (lat|lon))?$`,
);

const REPLACEMENTS: [RegExp, string][] = [
  [/\bwgs ?-?84\b/g, ' '],
  [/latitude|lat\./g, 'lat'],
  [/longitude|long?\.|long|lng/g, 'lon'],
  [/(n)orth|(s)outh|(e)ast|(w)est/g, '$1$2$3$4'],
  [/(\d) ?d ?(\d+) ?m ?([\d.]+) ?s(?![a-z]{2})/g, `$1°$2'$3"`],
  [/degrees?|deg|\*/g, '°'],
  [/minutes?|min/g, "'"],
  [/seconds?|sec|''/g, '"'],
  // 46-52-19.6: a dash after a whole number separates parts, while one after a fraction is a minus.
  [/(^|[^\d.])(\d+)-(\d+)-(\d)/g, '$1$2 $3 $4'],
  [/(^|[^\d.])(\d+)-(\d+\.\d+ ?[nsew])/g, '$1$2 $3'],
  [/[:=()[\]{}]/g, ' '],
  [/[;/|]/g, ','],
  [/^[\s"']+|[\s,.]+$/g, ''],
];

function replaceDecimalCommas(text: string): string {
  const hasDecimalCommas = /^[^.,]*\d,\d[^.,]*(, [^.,]*)?\d,\d[^.,]*$/.test(text);
  return hasDecimalCommas && /\d,\d+\D.*\d,\d/.test(text)
    ? text.replace(/(\d),(\d)/g, '$1.$2')
    : text;
}

function readAngle(tokens: string[]): Angle | null {
  const match = ANGLE_PATTERN.exec(tokens.join(' '));
  if (!match) {
    return null;
  }
  const [, firstLabel, prefix, sign, degrees, minutes, seconds, suffix, lastLabel] = match;
  const parts = [degrees, minutes, seconds].filter(part => part !== undefined);
  const hasEarlyFraction = parts.slice(0, -1).some(part => part.includes('.'));
  if (hasEarlyFraction || (prefix && suffix) || (firstLabel && lastLabel)) {
    return null;
  }
  const label = firstLabel ?? lastLabel;
  return { parts: parts.map(Number), sign, hemisphere: prefix ?? suffix, label };
}

/** Splits lower-case text into two angles, or returns null unless exactly one split is plausible. */
export function readAngles(text: string): [Angle, Angle] | null {
  const canonicalText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    replaceDecimalCommas(text),
  );
  const tokens = canonicalText.match(TOKEN_PATTERN) ?? [];
  if (tokens.length > MAX_TOKEN_COUNT) {
    return null;
  }
  const splits = tokens.flatMap((token, index): [Angle, Angle][] => {
    const first = readAngle(tokens.slice(0, index));
    const second = readAngle(tokens.slice(token === ',' ? index + 1 : index));
    return first && second ? [[first, second]] : [];
  });
  const plausibleSplits =
    splits.length > 1
      ? splits.filter(([first, second]) => first.parts.length === second.parts.length)
      : splits;
  const [split = null, otherSplit] = plausibleSplits;
  return otherSplit ? null : split;
}
