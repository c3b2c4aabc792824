import { screen } from '@testing-library/react-native';

import { tones } from '@/constants/theme';
import { synchronizeClock } from '@/services/serverClock';

import { buildOrder, buildOrderItem } from '../support/orders';
import { addMinutesToNow, buildOrderAt, mockOrders, selectOrderTab } from '../support/orderScreens';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

/** Two units each of `Item 1` to `Item 9`. */
function buildLongOrder(lastItemNote = '') {
  const items = Array.from({ length: 9 }, (_, index) =>
    buildOrderItem({
      id: `item-${index + 1}`,
      nameSnapshot: `Item ${index + 1}`,
      note: index === 8 ? lastItemNote : '',
    }),
  );
  return buildOrder({ items, itemCount: 18 });
}

test('a card shows the number, age, total, fulfilment, item count and every note', async () => {
  const items = [buildOrderItem({ note: 'No sesame' })];
  mockOrders([buildOrder({ createdAt: addMinutesToNow(-11), notes: 'Extra napkins', items })]);

  await renderApp('/');

  for (const text of [
    '#1048 · Layla',
    '11 min',
    'SAR 50.00',
    'Pickup · 2 items',
    'Extra napkins',
    'No sesame',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a card is translated, with Arabic plurals', async () => {
  mockOrders([buildOrder()]);

  await renderApp('/', { language: 'ar' });

  expect(screen.getByText('استلام · صنفان')).toBeOnTheScreen();
  expect(screen.getByText('قبول · 20 دقيقة')).toBeOnTheScreen();
});

test('a card counts down to automatic rejection', async () => {
  mockOrders([buildOrder({ autoRejectAt: addMinutesToNow(10) })]);
  await renderApp('/');

  await advanceTime(60_000);

  expect(screen.getByText('Rejected automatically in 9 min')).toBeOnTheScreen();
});

test("the countdown follows the server's clock", async () => {
  mockOrders([buildOrderAt('preparing')]);
  await renderApp('/');
  await selectOrderTab('Preparing');

  synchronizeClock(addMinutesToNow(22));
  await advanceTime(1000);

  expect(screen.getByText('2 min late')).toBeOnTheScreen();
});

test('a quantity is a text of its own, so the script of its name cannot move it', async () => {
  const items = [buildOrderItem(), buildOrderItem({ id: 'item-2', nameSnapshot: 'كنافة', qty: 3 })];
  mockOrders([buildOrder({ items, itemCount: 5 })]);

  await renderApp('/');

  expect(screen.getAllByText(/×/).map(({ props }) => props.children)).toEqual(['2×', '3×']);
});

test('a long order lists six items and counts the units of the rest', async () => {
  mockOrders([buildLongOrder()]);

  await renderApp('/');

  expect(screen.getAllByText(/^Item \d/)).toHaveLength(6);
  expect(screen.getByText('and 6 more items')).toBeOnTheScreen();
});

test('an item with a note is listed however long the order is', async () => {
  mockOrders([buildLongOrder('Nut allergy')]);

  await renderApp('/');

  expect(screen.getByText('Item 9')).toBeOnTheScreen();
  expect(screen.getByText('Nut allergy')).toBeOnTheScreen();
});

test.each([
  [14, 'blue'],
  [16, 'amber'],
  [21, 'red'],
] as const)('after %d of 20 minutes, the stripe is %s', async (elapsedMinutes, tone) => {
  mockOrders([buildOrderAt('preparing')]);
  await renderApp('/');
  await selectOrderTab('Preparing');

  synchronizeClock(addMinutesToNow(elapsedMinutes));
  await advanceTime(1000);

  expect(screen.getByTestId('status-stripe')).toHaveStyle({ backgroundColor: tones[tone].border });
});

test('the unread count opens the chat', async () => {
  mockOrders([buildOrder({ unreadMessageCount: 2 })]);
  const app = await renderApp('/');

  await pressControl('Unread messages · #1048 (2)');

  expect(app.getPathname()).toBe('/orders/order-1/chat');
});
