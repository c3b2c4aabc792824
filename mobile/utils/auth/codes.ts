import { z } from 'zod';

import { t } from '@/services/i18n';
import { normalizeTypedText } from '@/utils/typedInput';

export const CODE_LENGTH = 6;

const CODE_FORMATS = {
  invite: {
    ignoredCharacter: /[^A-Z\d]/g,
    // The server's alphabet has no 0, O, 1, I or L. In lower case, a digit tells a code from a word.
    embeddedCode: /\b([2-9A-HJKMNP-Z]{6}|(?=[a-z]*\d)[2-9a-hjkmnp-z]{6})\b/g,
  },
  reset: { ignoredCharacter: /\D/g, embeddedCode: /\b\d{6}\b/g },
};

export type CodeKind = keyof typeof CODE_FORMATS;

export const codeSchema = z
  .string()
  .length(CODE_LENGTH, { error: () => t('auth.code.incomplete') });

/** Returns the whole or partial code in `text`, or undefined for longer text that has no code. */
export function extractCode(text: string, kind: CodeKind): string | undefined {
  const { ignoredCharacter, embeddedCode } = CODE_FORMATS[kind];
  const normalizedText = normalizeTypedText(text);
  const characters = normalizedText.toUpperCase().replace(ignoredCharacter, '');
  if (characters.length <= CODE_LENGTH) {
    return characters;
  }
  // The last match: an invite message starts with the store's name, which can resemble a code.
  return normalizedText.match(embeddedCode)?.pop()?.toUpperCase();
}

/** Returns the code after an edit. A whole code pasted after `previousCode` replaces it. */
export function applyCodeEdit(previousCode: string, text: string, kind: CodeKind): string {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : '';
  const appendedCode = extractCode(appendedText, kind);
  return appendedCode?.length === CODE_LENGTH
    ? appendedCode
    : (extractCode(text, kind) ?? previousCode);
}
