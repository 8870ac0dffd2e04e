const NO_BREAK_SPACE = '\u00a0';

/** Joins short phrases with a middle dot. A line can break only after a dot. Skips falsy phrases. */
export function joinDetails(phrases: (string | false | null)[]): string {
  return phrases
    .flatMap(phrase => (phrase ? [phrase.replaceAll(' ', NO_BREAK_SPACE)] : []))
    .join(`${NO_BREAK_SPACE}· `);
}
