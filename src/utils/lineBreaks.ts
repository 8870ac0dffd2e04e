const NO_BREAK_SPACE = '\u00a0';

export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(' ', NO_BREAK_SPACE);
}

/** Binds the last two words of `text`, so that its last line never holds one word. */
export function preventOrphanWord(text: string): string {
  return text.replace(/ (?=[^ ]+$)/, NO_BREAK_SPACE);
}

/** Joins short phrases with a middle dot. A line can break only after a dot. Skips falsy phrases. */
export function joinDetails(phrases: (string | false | null)[]): string {
  return phrases
    .flatMap(phrase => (phrase ? [preventLineBreaks(phrase)] : []))
    .join(`${NO_BREAK_SPACE}· `);
}

/** Like `preventOrphanWord`, but only for a sentence that ends in two words short enough for any line. */
export function preventSentenceOrphan(text: string): string {
  return / \S{1,9} \S{1,9}[.?]$/.test(text) ? preventOrphanWord(text) : text;
}
