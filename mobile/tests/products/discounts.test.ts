import type { DiscountType } from '@jaras/api-client';

import { getPeriodState, previewPrices } from '@/utils/products/discounts';

import discountCases from '../../../test-data/discount-cases.json';

test.each(discountCases)(
  '$price with a $discountType discount of $discountValue is $expected, as on the server',
  ({ expected, discountType, ...amounts }) => {
    const discount = { ...amounts, discountType: discountType as DiscountType };

    expect(previewPrices(discount)?.discountedPrice ?? discount.price).toBe(expected);
  },
);

test('the preview reads Arabic digits and a decimal comma', () => {
  const prices = previewPrices({ price: '١٢٫٥٠', discountType: 'fixed', discountValue: '2,5' });

  expect(prices).toEqual({ price: '12.50', discountedPrice: '10.00' });
});

test.each([
  ['percent', '95'],
  ['fixed', '50'],
  ['fixed', ''],
] as const)('a %s discount of "%s" on 50 has no preview', (discountType, discountValue) => {
  expect(previewPrices({ price: '50', discountType, discountValue })).toBeUndefined();
});

test.each([
  ['2027-01-09', 'scheduled'],
  ['2027-01-10', 'running'],
  ['2027-01-12', 'running'],
  ['2027-01-13', 'over'],
])('on %s, a discount from 10 to 12 January is %s', (today, expected) => {
  const period = { discountStart: '2027-01-10', discountEnd: '2027-01-12' };

  expect(getPeriodState(period, today)).toBe(expected);
});
