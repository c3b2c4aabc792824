import { screen } from '@testing-library/react-native';

import { getAutoScrollSpeed } from '@/utils/products/categoryOrder';

import { STORE_ID } from '../support/account';
import { api, buildErrorBody, getRequestBodies } from '../support/api';
import { fillField } from '../support/fields';
import { buildCategory, buildProduct, CATEGORIES_URL, mockCatalog } from '../support/products';
import { pressControl, renderApp } from '../support/renderApp';

const ORDER_URL = `/stores/${STORE_ID}/category-order`;

async function openCategories() {
  mockCatalog(
    [buildProduct({ categoryId: 'Sides' })],
    ['Wraps', 'Sides', 'Drinks'].map(buildCategory),
  );
  await renderApp('/products');
  await pressControl('Categories');
}

async function addCategory(name: string) {
  await pressControl('Add category');
  await fillField('Category name', name);
  await pressControl('Add');
}

test('an added category appears in the list', async () => {
  api.onPost(CATEGORIES_URL, { name: 'Sweets' }).reply(200, buildCategory('Sweets'));
  await openCategories();

  await addCategory(' Sweets ');

  expect(screen.getByRole('button', { name: /Sweets/ })).toBeOnTheScreen();
});

test('a duplicate name is refused beside the field, which keeps its text', async () => {
  api.onPost(CATEGORIES_URL).reply(409, buildErrorBody('category_name_taken'));
  await openCategories();

  await addCategory('wraps');

  expect(screen.getByText('You already have a category with this name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Category name')).toHaveDisplayValue('wraps');
});

test('a category can be renamed', async () => {
  api
    .onPatch('/categories/Sides', { name: 'Mezze' })
    .reply(200, { ...buildCategory('Sides'), name: 'Mezze' });
  await openCategories();

  await pressControl(/Sides/);
  await pressControl('Rename category');
  await fillField('Category name', 'Mezze');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: /Mezze/ })).toBeOnTheScreen();
});

test('a category moves without dragging, before the server answers', async () => {
  api.onPut(ORDER_URL).reply(() => new Promise(() => {}));
  await openCategories();

  await pressControl(/Drinks/);
  await pressControl('Move up');

  expect(getRequestBodies('put', ORDER_URL)).toEqual([
    { categoryIds: ['Wraps', 'Drinks', 'Sides'] },
  ]);
  expect(screen.getByText('Position 2 of 3')).toBeOnTheScreen();
});

test('a refused move reverts', async () => {
  api.onPut(ORDER_URL).reply(409, buildErrorBody('categories_changed'));
  await openCategories();

  await pressControl(/Wraps/);
  await pressControl('Move down');

  expect(screen.getByText('Position 1 of 3')).toBeOnTheScreen();
  expect(screen.getByText(/changed on another phone/)).toBeOnTheScreen();
});

test("a deleted category's products show under Uncategorised", async () => {
  api.onDelete('/categories/Sides').reply(204);
  await openCategories();
  await pressControl(/Sides/);
  await pressControl('Delete category');
  mockCatalog([buildProduct()]);

  await pressControl('Delete');
  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Uncategorised' })).toBeOnTheScreen();
});

test.each([
  [10, 500, -1],
  [250, 250, 0],
  [500, 10, 1],
])(
  'a row %d from the top and %d from the bottom scrolls in direction %d',
  (topDistance, bottomDistance, expected) => {
    expect(Math.sign(getAutoScrollSpeed(topDistance, bottomDistance))).toBe(expected);
  },
);
