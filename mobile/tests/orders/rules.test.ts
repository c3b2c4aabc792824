import { activateLanguage } from '@/services/i18n';
import { explainSuggestion } from '@/utils/orders/labels';
import { selectTabOrders } from '@/utils/orders/openOrders';
import { findShortageFix } from '@/utils/orders/shortages';
import { buildTimeline } from '@/utils/orders/timeline';
import {
  formatCountdown,
  formatDeadline,
  getDeadlineTone,
  getMinDeltaMinutes,
  getProgressPercent,
} from '@/utils/orders/timing';

import { NOW } from '../support/appState';
import { buildOrder, buildOrderItem, buildSuggestion } from '../support/orders';
import {
  addMinutesToNow,
  buildOrderAt,
  buildOrderEvent,
  DELIVERY_FIELDS,
} from '../support/orderScreens';

const now = Date.parse(NOW);
const TIME_ZONE = 'Asia/Riyadh';

test.each([
  [130, 'blue', '2 h 10 min left', '2:10:00'],
  [5.5, 'blue', '6 min left', '5:30'],
  [5, 'amber', '5 min left', '5:00'],
  [0, 'red', 'Due now', '0:00'],
  [-2.5, 'red', '2 min late', '2:30'],
])('a deadline %d minutes ahead is %s and reads "%s"', (minutes, tone, label, countdown) => {
  const readyBy = addMinutesToNow(minutes);

  expect(getDeadlineTone(readyBy, now)).toBe(tone);
  expect(formatDeadline(readyBy, now)).toBe(label);
  expect(formatCountdown(readyBy, now)).toBe(countdown);
});

test.each([
  [1, 20, 0],
  [-5, 15, 25],
  [-30, -10, 100],
])('progress from minute %d to minute %d is %d percent', (start, end, expected) => {
  expect(getProgressPercent(addMinutesToNow(start), addMinutesToNow(end), now)).toBe(expected);
});

test.each([
  [14, -10],
  [4, 0],
  [-3, 0],
])('with %d minutes left, the lowest delta is %d', (minutes, expected) => {
  expect(getMinDeltaMinutes(addMinutesToNow(minutes), now)).toBe(expected);
});

test.each([
  ['new', 'createdAt'],
  ['preparing', 'readyBy'],
  ['ready', 'readyAt'],
] as const)('the %s tab is sorted by %s', (tab, field) => {
  const later = buildOrderAt(tab, { number: 1, [field]: addMinutesToNow(30) });
  const earlier = buildOrderAt(tab, { number: 2, [field]: addMinutesToNow(25) });

  expect(selectTabOrders([later, earlier], tab)).toEqual([earlier, later]);
});

test('a shortage across two lines of one product reduces the last line first', () => {
  const items = [buildOrderItem(), buildOrderItem({ id: 'item-2', qty: 3 })];
  const shortage = {
    productId: 'product-1',
    name: 'Chicken shawarma',
    requestedQty: 5,
    availableQty: 3,
  };

  expect(findShortageFix(items, shortage)).toEqual({ itemId: 'item-2', qty: 1 });
});

test('a suggestion without history names the default and the busy minutes', () => {
  const suggestion = buildSuggestion({
    usesHistory: false,
    baseMinutes: 15,
    preparingCount: 0,
    busyMinutes: 10,
  });

  expect(explainSuggestion(suggestion)).toBe(
    "Your usual time is 15 min, plus 10 min while you're busy.",
  );
});

test('a suggestion is explained in Arabic', async () => {
  await activateLanguage('ar');

  expect(explainSuggestion(buildSuggestion({ preparingCount: 2 }))).toBe(
    'استغرقت الطلبات بهذا الحجم نحو 16 دقيقة، ولديك طلبان قيد التحضير.',
  );
});

const transition = { type: 'transition', prepMinutes: null, reason: null } as const;
const timeChange = {
  type: 'prep_time_changed',
  deltaMinutes: 10,
  previousReadyBy: addMinutesToNow(20),
  readyBy: addMinutesToNow(30),
} as const;
const itemChange = {
  type: 'item_changed',
  itemId: 'item-1',
  name: 'Fries',
  previousQty: 3,
  qty: 1,
} as const;

test.each([
  ['Accepted by a former member', '20 min to prepare', { byUserName: '' }],
  ['Rejected automatically', null, { actor: 'system', toStatus: 'rejected', details: transition }],
  [
    'Cancelled by the customer',
    null,
    { actor: 'customer', toStatus: 'cancelled', details: transition },
  ],
  [
    'Cancelled by Huda',
    'No driver',
    { toStatus: 'cancelled', details: { ...transition, reason: 'No driver' } },
  ],
  ['Moved back to Preparing by Huda', undefined, { fromStatus: 'ready', details: transition }],
  ['Time changed by Huda', 'From 12:20\u00A0PM to 12:30\u00A0PM', { details: timeChange }],
  ['Fries reduced by Huda', 'From 3 to 1', { details: itemChange }],
] as const)('the timeline describes "%s"', (title, detail, eventFields) => {
  const [, entry] = buildTimeline(buildOrder(), [buildOrderEvent(eventFields)], TIME_ZONE);

  expect([entry?.title, entry?.detail]).toEqual([title, detail]);
});

test('the timeline ends with the stages still to come', () => {
  const entries = buildTimeline(buildOrderAt('preparing', DELIVERY_FIELDS), [], TIME_ZONE);

  expect(entries.slice(1).map(({ title }) => title)).toEqual([
    'Ready',
    'Out for delivery',
    'Delivered',
  ]);
});
