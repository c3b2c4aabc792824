import BigNumber from 'bignumber.js';

const ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;
// Direction marks and zero-width characters, which keyboards and clipboards insert.
const FORMAT_CHARACTER = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER = /^\d{1,3}(,\d{3})+(\.\d+)?$/;
const ARABIC_GROUPED_NUMBER = /^\d{1,3}(٬\d{3})+(\.\d+)?$/;
const AMBIGUOUS_NUMBER = /^\d{1,3},\d{3}$/;
const MAX_AMOUNT = '999999999.99';

/** Returns `text` with ASCII digits, and without direction marks or surrounding spaces. */
export function normalizeTypedText(text: string): string {
  // Both Arabic digit ranges start at a multiple of 16.
  const toAsciiDigit = (digit: string): string => String(digit.charCodeAt(0) % 16);
  return text.replace(FORMAT_CHARACTER, '').replace(ARABIC_DIGIT, toAsciiDigit).trim();
}

type AmountProblem = 'invalid' | 'ambiguous' | 'tooPrecise' | 'tooLarge';

/** Parses a typed, non-negative amount into a string with two decimals. */
export function parseAmount(typedText: string): { amount: string } | { problem: AmountProblem } {
  let text = normalizeTypedText(typedText).replace(/٫/g, '.').replace(/،/g, ',');
  if (ARABIC_GROUPED_NUMBER.test(text)) text = text.replace(/٬/g, '');
  if (AMBIGUOUS_NUMBER.test(text)) return { problem: 'ambiguous' };
  if (GROUPED_NUMBER.test(text)) text = text.replace(/,/g, '');
  if (!DECIMAL_NUMBER.test(text)) return { problem: 'invalid' };
  if (/[.,]\d{3}/.test(text)) return { problem: 'tooPrecise' };
  const value = new BigNumber(text.replace(',', '.'));
  return value.gt(MAX_AMOUNT) ? { problem: 'tooLarge' } : { amount: value.toFixed(2) };
}
