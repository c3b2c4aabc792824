import { parseAmount } from '@/utils/typedInput';

test.each(['12.50', '١٢٫٥٠', '۱۲٫۵', '12,50', ' 12.5 ', '\u200F12.50'])(
  'the typed amount %p equals the clean amount',
  (text) => {
    expect(parseAmount(text)).toEqual({ amount: '12.50' });
  },
);

test.each([
  ['1,250', 'ambiguous'],
  ['12.505', 'tooPrecise'],
  ['1000000000', 'tooLarge'],
  ['', 'invalid'],
  ['-5', 'invalid'],
  ['1e3', 'invalid'],
  ['١٢٬٥٠', 'invalid'],
])('the amount %p is refused as %s', (text, problem) => {
  expect(parseAmount(text)).toEqual({ problem });
});

test.each(['1,250.50', '١٬٢٥٠٫٥٠'])('the amount %p has a thousands separator', (text) => {
  expect(parseAmount(text)).toEqual({ amount: '1250.50' });
});
