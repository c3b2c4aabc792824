import type { ProductPage } from '@jaras/api-client';

import { upsertProduct } from '@/utils/products/productPages';
import { createProductRows } from '@/utils/products/productRows';

import { buildPage } from '../support/api';
import { buildCategory, buildProduct } from '../support/products';

const categories = [buildCategory('Wraps'), buildCategory('Drinks')];

function buildNamedProduct(name: string, categoryId: string | null) {
  return buildProduct({ id: name, name, categoryId });
}

function buildPages(lastCursor: string | null) {
  return [
    buildPage([buildNamedProduct('Beef', 'Wraps'), buildNamedProduct('Falafel', 'Wraps')], 'next'),
    buildPage([buildNamedProduct('Coffee', 'Drinks')], lastCursor),
  ];
}

function getNames(pages: ProductPage[]) {
  return pages.flatMap(({ items }) => items.map(({ name }) => name)).join();
}

test.each([
  ['chicken', 'Wraps', 'Beef,chicken,Falafel,Coffee'],
  ['Ayran', 'Drinks', 'Beef,Falafel,Ayran,Coffee'],
  ['Apple', null, 'Beef,Falafel,Coffee,Apple'],
])('%s in %s is inserted by category and name', (name, categoryId, expected) => {
  const pages = upsertProduct(buildPages(null), buildNamedProduct(name, categoryId), categories);

  expect(getNames(pages)).toBe(expected);
});

test('a product that changes category moves', () => {
  const pages = upsertProduct(buildPages(null), buildNamedProduct('Beef', 'Drinks'), categories);

  expect(getNames(pages)).toBe('Falafel,Beef,Coffee');
});

test('a product that sorts after the loaded pages is left to the next page', () => {
  const pages = upsertProduct(buildPages('next'), buildNamedProduct('Beef', null), categories);

  expect(getNames(pages)).toBe('Falafel,Coffee');
});

test('a product in two pages has one row', () => {
  const rows = createProductRows([buildProduct(), buildProduct()], categories);

  expect(rows.map(({ type }) => type)).toEqual(['heading', 'product']);
});
