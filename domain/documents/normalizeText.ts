/** Trims `text` and keeps at most one empty line in a row, so that no text prints an empty page. */
export function normalizeText(text: string): string {
  return text.trim().replace(/\n\s*\n/g, '\n\n');
}

/** Tidies each of `texts`, and omits those that are empty. */
export function normalizeTexts(texts: string[]): string[] {
  return texts.map(normalizeText).filter((text) => text !== '');
}
