import { createProductPredicate } from '@/utils/products/search';

import { buildProduct } from '../support/products';

test.each([
  ['قَهْوَة عربية', 'قهوه', true],
  ['أرز بالحليب', 'ارز', true],
  ['حلوى', 'حلـــوي', true],
  ['Crème BRÛLÉE 2', 'brulee ٢ creme', true],
  ['Chicken wrap', 'chicken plate', false],
])('whether %s matches the search %s is %s', (name, search, expected) => {
  expect(createProductPredicate({ search })(buildProduct({ name }))).toBe(expected);
});
