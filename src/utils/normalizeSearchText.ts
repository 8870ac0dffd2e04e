/** Lower case, without accents or apostrophes, so that "bobs" matches "Bob’s". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .toLowerCase()
    .trim();
}
