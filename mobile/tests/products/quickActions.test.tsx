import { screen } from '@testing-library/react-native';

import { STORE_ID } from '../support/account';
import { api, buildErrorBody, getRequestBodies } from '../support/api';
import { buildAvailability } from '../support/hours';
import { buildProduct, buildTrackedProduct, mockCatalog, PRODUCT_URL } from '../support/products';
import { advanceTime, pressControl, renderApp, setNetworkState } from '../support/renderApp';

const STOCK_URL = `${PRODUCT_URL}/stock-adjustments`;
const AVAILABILITY_URL = `${PRODUCT_URL}/availability`;
const TOGGLE_NAME = 'Available: Hummus';
const NEXT_OPENING = '2027-01-12T05:00:00Z';

async function renderProduct(product = buildTrackedProduct(20)) {
  mockCatalog([product]);
  await renderApp('/products');
}

test('quick taps show at once, and each is sent once with its own requestId', async () => {
  let stockQty = 20;
  api.onPost(STOCK_URL).reply(async ({ data }) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    stockQty += JSON.parse(data).delta;
    return [200, buildTrackedProduct(stockQty)];
  });
  await renderProduct();

  for (const direction of ['Increase', 'Increase', 'Decrease', 'Increase']) {
    await pressControl(`${direction} stock of Hummus`);
  }
  expect(screen.getByText('22')).toBeOnTheScreen();
  await advanceTime(5000);

  const bodies = getRequestBodies('post', STOCK_URL);
  expect(bodies.map(({ delta }) => delta)).toEqual([1, 1, -1, 1]);
  expect(new Set(bodies.map(({ requestId }) => requestId)).size).toBe(4);
  expect(screen.getByText('22')).toBeOnTheScreen();
});

test('a tap that times out is resent with the same requestId', async () => {
  api.onPost(STOCK_URL).timeoutOnce();
  api.onPost(STOCK_URL).replyOnce(200, buildTrackedProduct(21));
  await renderProduct();

  await pressControl('Increase stock of Hummus');
  await advanceTime(5000);

  const [firstBody, secondBody] = getRequestBodies('post', STOCK_URL);
  expect(secondBody).toEqual(firstBody);
  expect(screen.getByText('21')).toBeOnTheScreen();
});

test('a refused tap reverts and names the product', async () => {
  api.onPost(STOCK_URL).reply(409, buildErrorBody('negative_stock'));
  await renderProduct();

  await pressControl('Decrease stock of Hummus');

  expect(screen.getByText('20')).toBeOnTheScreen();
  expect(screen.getByText(/stock of Hummus. Stock can't go below 0/)).toBeOnTheScreen();
});

test.each([
  [/Back tomorrow at 8:00.AM/, true],
  [/Until I switch it back on/, false],
])('the option %s switches a product off with restOfToday=%s', async (optionName, restOfToday) => {
  api
    .onGet(`/stores/${STORE_ID}/availability`)
    .reply(200, buildAvailability({ restOfTodayEndsAt: NEXT_OPENING }));
  api.onPut(AVAILABILITY_URL).reply(200, buildProduct({ available: false }));
  await renderProduct();

  await pressControl(TOGGLE_NAME, 'switch');
  await pressControl(optionName);

  expect(getRequestBodies('put', AVAILABILITY_URL)).toEqual([{ available: false, restOfToday }]);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('switching a product on takes one tap', async () => {
  api.onPut(AVAILABILITY_URL).reply(200, buildProduct());
  await renderProduct(buildProduct({ available: false }));

  await pressControl(TOGGLE_NAME, 'switch');

  expect(getRequestBodies('put', AVAILABILITY_URL)).toEqual([{ available: true }]);
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a product shows as available once unavailableUntil has passed', async () => {
  await renderProduct(buildProduct({ available: false, unavailableUntil: '2027-01-11T09:00:05Z' }));
  expect(screen.getByRole('switch')).not.toBeChecked();

  await advanceTime(6000);

  expect(screen.getByRole('switch')).toBeChecked();
});

test('quick actions are disabled offline', async () => {
  await renderProduct();

  await setNetworkState(false);

  expect(screen.getByRole('switch')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Increase stock of Hummus' })).toBeDisabled();
});
