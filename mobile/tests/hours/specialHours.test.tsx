import { screen } from '@testing-library/react-native';

import { STORE_ID, STORE_URL } from '../support/account';
import { api, getRequestBodies } from '../support/api';
import { fillField, pickValue } from '../support/fields';
import { buildIntervals, buildSpecialHours, mockSchedule } from '../support/hours';
import { pressControl, receiveFrame, renderApp } from '../support/renderApp';
import { expectReusedRequestId } from '../support/retries';

const LIST_URL = `${STORE_URL}/special-hours`;
const ITEM_URL = '/special-hours/special-1';

async function renderHours() {
  mockSchedule({ specialHours: [buildSpecialHours()] });
  await renderApp('/settings/hours');
}

test('a row shows its date range and hours', async () => {
  await renderHours();

  expect(screen.getByText('8 Feb – 8 Mar 5:00 PM – 3:00 AM next day')).toBeOnTheScreen();
});

test('a single closed date needs only a name and its first day', async () => {
  const expectedBody = {
    name: 'National Day',
    startDate: '2027-09-23',
    endDate: '2027-09-23',
    closedAllDay: true,
    intervals: [],
  };
  await renderHours();
  api.onPost(LIST_URL).reply(200, buildSpecialHours(expectedBody));
  mockSchedule({ specialHours: [buildSpecialHours(expectedBody)] });

  await pressControl('Add special hours');
  await pressControl('National Day');
  await pickValue(/^First day/, '2027-09-23');
  await pressControl('Save');

  expect(getRequestBodies('post', LIST_URL)).toMatchObject([expectedBody]);
  expect(screen.getByText('23 Sep · Closed')).toBeOnTheScreen();
});

test('a retried creation reuses its requestId and keeps the edits made since', async () => {
  await renderHours();
  api.onPost(LIST_URL).timeout();
  await pressControl('Add special hours');
  await pressControl('National Day');
  await pickValue(/^First day/, '2027-09-23');
  await pressControl('Save');
  const [firstBody] = getRequestBodies('post', LIST_URL);
  api.onPost(LIST_URL).reply(200, buildSpecialHours(firstBody));

  await pickValue(/^Last day/, '2027-09-24');
  await pressControl('Save');

  expectReusedRequestId(LIST_URL);
  expect(getRequestBodies('patch', ITEM_URL)).toEqual([{ endDate: '2027-09-24' }]);
});

test('the Ramadan preset asks for hours instead of closing the store', async () => {
  await renderHours();
  await pressControl('Add special hours');

  await pressControl('Ramadan');

  expect(screen.getByLabelText(/^Opens/)).toBeOnTheScreen();
});

test('the name and dates are required', async () => {
  await renderHours();

  await pressControl('Add special hours');
  await pressControl('Save');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(screen.getAllByText('Choose a date.')).toHaveLength(2);
  expect(getRequestBodies('post', LIST_URL)).toEqual([]);
});

test('a first day after the last day moves the last day', async () => {
  await renderHours();
  await pressControl('Ramadan');

  await pickValue(/^First day/, '2027-04-01');

  expect(screen.getByLabelText('Last day: 1 Apr')).toBeOnTheScreen();
});

test('an edit sends only the changed fields', async () => {
  await renderHours();
  api.onPatch(ITEM_URL).reply(200, buildSpecialHours());
  await pressControl('Ramadan');

  await pickValue(/^Last day/, '2027-03-09');
  await pickValue(/^Closes/, '04:00');
  await pressControl('Save');

  expect(getRequestBodies('patch', ITEM_URL)).toEqual([
    { endDate: '2027-03-09', intervals: buildIntervals('17:00-04:00') },
  ]);
});

test('a confirmed deletion removes the row', async () => {
  await renderHours();
  api.onDelete(ITEM_URL).reply(204);
  await pressControl('Ramadan');
  mockSchedule();

  await pressControl('Delete special hours');
  expect(api.history.delete).toHaveLength(0);
  await pressControl('Delete');

  expect(api.history.delete).toHaveLength(1);
  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});

test('a deletion on another phone keeps the open form', async () => {
  await renderHours();
  await pressControl('Ramadan');
  await fillField('Name', 'Ramadan nights');
  mockSchedule();

  await receiveFrame({ type: 'store.updated', data: { storeId: STORE_ID } });

  expect(screen.getByDisplayValue('Ramadan nights')).toBeOnTheScreen();
});

test('an unknown id shows the not-found state', async () => {
  mockSchedule();

  await renderApp('/settings/special-hours/expired');

  expect(screen.getByText('These special hours are gone')).toBeOnTheScreen();
});
