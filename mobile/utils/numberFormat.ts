import BigNumber from 'bignumber.js';

import { isRtl } from '@/services/i18n';
import { isolateLtr } from '@/utils/bidi';

const ARABIC_CURRENCY_SYMBOLS: Record<string, string> = {
  AED: 'د.إ',
  BHD: 'د.ب',
  DZD: 'د.ج',
  EGP: 'ج.م',
  IQD: 'د.ع',
  JOD: 'د.أ',
  KWD: 'د.ك',
  LBP: 'ل.ل',
  LYD: 'د.ل',
  MAD: 'د.م',
  OMR: 'ر.ع',
  QAR: 'ر.ق',
  SAR: 'ر.س',
  SDG: 'ج.س',
  SYP: 'ل.س',
  TND: 'د.ت',
  YER: 'ر.ي',
};

export function getCurrencySymbol(currency: string): string {
  return (isRtl() && ARABIC_CURRENCY_SYMBOLS[currency]) || currency;
}

/** `1,039.24` or `−5.60`; with `showsPlusSign`, `+61.00`. */
export function formatAmount(amount: BigNumber.Value, { showsPlusSign = false } = {}): string {
  const value = new BigNumber(amount);
  const positiveSign = showsPlusSign && value.gt(0) ? '+' : '';
  return isolateLtr((value.lt(0) ? '−' : positiveSign) + value.abs().toFormat(2));
}

/** `SAR 61.00` in English, `61.00 ر.س` in Arabic. */
export function formatMoney(amount: BigNumber.Value, currency: string): string {
  const symbol = getCurrencySymbol(currency);
  const digits = formatAmount(amount);
  return isRtl() ? `${digits}\u00A0${symbol}` : `${symbol}\u00A0${digits}`;
}

/** Formats `fraction`, from 0 to 1, as `95%`. */
export function formatPercent(fraction: number): string {
  return isolateLtr(`${Math.round(fraction * 100)}%`);
}

export function formatOrderNumber(number: number): string {
  return isolateLtr(`#${number}`);
}
