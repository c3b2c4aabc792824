/** Zod schemas for text inputs. Each takes the typed string and outputs the API's value. */
import { z } from 'zod';

import { t } from '@/services/i18n';
import { normalizeTypedText, parseAmount } from '@/utils/typedInput';

const PHONE_NUMBER = /^\(?\+?[ ().-]*(\d[ ().-]*){5,15}$/;
const MAX_PHONE_LENGTH = 32;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export function createOptionalTextSchema(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max, { error: () => t('validation.tooLong', { max }) });
}

export function createRequiredTextSchema(max: number): z.ZodString {
  return createOptionalTextSchema(max).refine((text) => normalizeTypedText(text) !== '', {
    error: () => t('validation.required'),
  });
}

export function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  return z
    .string()
    .transform(normalizeTypedText)
    .refine((text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, {
      error: () => t('validation.integer', { min, max }),
    })
    .transform(Number);
}

/** A non-negative amount. */
export const amountSchema = z.string().transform((text, context) => {
  const result = parseAmount(text);
  if ('problem' in result) {
    context.addIssue(t(`validation.amount.${result.problem}`));
    return z.NEVER;
  }
  return result.amount;
});

export const emailAddressSchema = z
  .string()
  .transform(normalizeTypedText)
  .pipe(z.email({ error: () => t('validation.email') }));

export const phoneNumberSchema = createOptionalTextSchema(MAX_PHONE_LENGTH)
  .transform(normalizeTypedText)
  .refine((text) => PHONE_NUMBER.test(text), { error: () => t('validation.phone') });

const passwordTextSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, { error: () => t('validation.tooLong', { max: MAX_PASSWORD_LENGTH }) });

export const currentPasswordSchema = passwordTextSchema.min(1, {
  error: () => t('validation.required'),
});

export const newPasswordSchema = passwordTextSchema.min(MIN_PASSWORD_LENGTH, {
  error: () => t('validation.password'),
});
