const ARABIC_LETTER = /[\u0621-\u064A\u066E-\u06D3]/;
const LATIN_LETTER = /[A-Za-z\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u024F]/;

export function containsArabic(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

/** The direction of the first letter of `text`, or undefined if it has no letter. */
export function detectDirection(text: string): 'ltr' | 'rtl' | undefined {
  for (const character of text) {
    if (ARABIC_LETTER.test(character)) return 'rtl';
    if (LATIN_LETTER.test(character)) return 'ltr';
  }
  return undefined;
}

/** Wraps `text` in a bidi isolate if it has letters that run against the surrounding sentence. */
export function isolateOppositeScript(text: string, isSentenceRtl: boolean): string {
  const oppositeLetter = isSentenceRtl ? LATIN_LETTER : ARABIC_LETTER;
  return oppositeLetter.test(text) ? `\u2068${text}\u2069` : text;
}

/** Whether every letter of `text` runs against the layout, with no part isolated already. */
export function isOnlyOppositeScript(text: string, isLayoutRtl: boolean): boolean {
  return (
    LATIN_LETTER.test(text) === isLayoutRtl &&
    ARABIC_LETTER.test(text) !== isLayoutRtl &&
    !text.includes('\u2069')
  );
}
