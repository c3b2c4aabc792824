import {
  BLANK_FORM_VALUES,
  productFormSchema,
  type ProductFormValues,
} from '@/utils/products/productForm';

function parseForm(overrides: Partial<ProductFormValues>) {
  return productFormSchema.safeParse({
    ...BLANK_FORM_VALUES,
    name: 'Tea',
    price: '50',
    ...overrides,
  });
}

test('Arabic and Persian digits are accepted', () => {
  const { data } = parseForm({ price: '١٢٫٥٠', trackStock: true, stockQty: '۲۰' });

  expect(data).toMatchObject({ price: '12.50', stockQty: 20 });
});

test('hidden fields are neither validated nor sent', () => {
  const { data } = parseForm({ discountValue: 'abc', stockQty: '-1' });

  expect(data).not.toHaveProperty('discountValue');
  expect(data).not.toHaveProperty('stockQty');
});

test.each<[string, Partial<ProductFormValues>]>([
  ['name', { name: '  ' }],
  ['price', { price: '0' }],
  ['price', { price: '1,250' }],
  ['price', { price: '', discountType: 'fixed', discountValue: '5' }],
  ['discountValue', { discountType: 'percent', discountValue: '' }],
  ['discountValue', { discountType: 'percent', discountValue: '90.01' }],
  ['discountValue', { discountType: 'fixed', discountValue: '50' }],
  [
    'discountEnd',
    {
      discountType: 'fixed',
      discountValue: '5',
      discountStart: '2027-02-02',
      discountEnd: '2027-02-01',
    },
  ],
  ['stockQty', { trackStock: true, stockQty: '-1' }],
])('%s is refused in %j', (fieldName, overrides) => {
  expect(parseForm(overrides).error?.issues.map(({ path }) => path)).toEqual([[fieldName]]);
});
