import type { PrepStats, StoreRead } from '@jaras/api-client';
import { screen } from '@testing-library/react-native';

import { buildStore, STORE_ID, STORE_URL } from '../support/account';
import { api, buildErrorBody, getRequestBodies } from '../support/api';
import { pressControl, receiveFrame, renderApp } from '../support/renderApp';

const EMPTY_METRICS = {
  orderCount: 0,
  averagePromisedMinutes: null,
  averageActualMinutes: null,
  onTimeShare: null,
};
const STATS: PrepStats = {
  orderCount: 12,
  averagePromisedMinutes: 18.3,
  averageActualMinutes: 16.7,
  onTimeShare: 0.75,
  days: [
    {
      date: '2027-01-09',
      orderCount: 4,
      averagePromisedMinutes: 15,
      averageActualMinutes: 22,
      onTimeShare: 0.25,
    },
    {
      date: '2027-01-10',
      orderCount: 8,
      averagePromisedMinutes: 20,
      averageActualMinutes: 14,
      onTimeShare: 1,
    },
    { date: '2027-01-11', ...EMPTY_METRICS },
  ],
  slowestHours: [
    {
      hour: 23,
      orderCount: 3,
      averagePromisedMinutes: 15,
      averageActualMinutes: 26.4,
      onTimeShare: 0,
    },
  ],
};

async function renderPreparation(overrides: Partial<StoreRead> = {}, stats = STATS) {
  const store = buildStore(overrides);
  api.onGet(STORE_URL).reply(200, store);
  api.onPatch(STORE_URL).reply(({ data }) => [200, { ...store, ...JSON.parse(data) }]);
  api.onGet(`${STORE_URL}/prep-stats`).reply(200, stats);
  await renderApp('/settings/preparation');
}

describe('settings', () => {
  test('a save sends only the changed fields', async () => {
    await renderPreparation();

    await pressControl('Increase Usual time');
    await pressControl('Increase Extra while busy');
    await pressControl('Decrease Extra while busy');
    await pressControl('Save');

    expect(getRequestBodies('patch', STORE_URL)).toEqual([{ defaultPrepMinutes: 20 }]);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test("another phone's change updates only the unedited fields", async () => {
    await renderPreparation();
    await pressControl('Increase Usual time');
    api.onGet(STORE_URL).reply(200, buildStore({ defaultPrepMinutes: 45, busyExtraMinutes: 30 }));

    await receiveFrame({ type: 'store.updated', data: { storeId: STORE_ID } });

    expect(screen.getByLabelText('Usual time: 20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Extra while busy: 30')).toBeOnTheScreen();
  });

  test("the steppers stop at the server's limits", async () => {
    await renderPreparation({ defaultPrepMinutes: 5, busyExtraMinutes: 0, autoRejectMinutes: 60 });

    for (const name of [
      'Decrease Usual time',
      'Decrease Extra while busy',
      'Increase Reject after',
    ]) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  test('a failed save keeps the input', async () => {
    await renderPreparation();
    api.onPatch(STORE_URL).reply(503, buildErrorBody('service_unavailable'));

    await pressControl('Increase Usual time');
    await pressControl('Save');

    expect(screen.getByText(/isn't responding/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Usual time: 20')).toBeOnTheScreen();
  });
});

describe('automatic rejection', () => {
  test('enabling it sends 20 minutes', async () => {
    await renderPreparation();

    await pressControl('Reject unanswered orders', 'switch');
    await pressControl('Save');

    expect(getRequestBodies('patch', STORE_URL)).toEqual([{ autoRejectMinutes: 20 }]);
  });

  test('the timeout changes in steps of 5 minutes', async () => {
    await renderPreparation({ autoRejectMinutes: 30 });

    await pressControl('Decrease Reject after');
    await pressControl('Save');

    expect(getRequestBodies('patch', STORE_URL)).toEqual([{ autoRejectMinutes: 25 }]);
  });

  test('disabling it sends null', async () => {
    await renderPreparation({ autoRejectMinutes: 30 });

    await pressControl('Reject unanswered orders', 'switch');
    await pressControl('Save');

    expect(getRequestBodies('patch', STORE_URL)).toEqual([{ autoRejectMinutes: null }]);
  });
});

describe('statistics', () => {
  test('shows the on-time share and the rounded averages', async () => {
    await renderPreparation();

    for (const text of ['75%', '18 min', '17 min']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('the latest day with orders is selected initially', async () => {
    await renderPreparation();

    expect(screen.getByText('Yesterday · 8 orders · 100% on time')).toBeOnTheScreen();
  });

  test('selecting a day shows its promised and actual minutes', async () => {
    await renderPreparation();

    await pressControl(/^9 Jan/);

    expect(screen.getByText('Promised 15 min')).toBeOnTheScreen();
    expect(screen.getByText('Actual 22 min')).toBeOnTheScreen();
  });

  test('lists the slowest hours', async () => {
    await renderPreparation();

    expect(screen.getByText('11:00 PM – 12:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('3 orders · 0% on time')).toBeOnTheScreen();
  });

  test('a store without orders shows the empty state', async () => {
    await renderPreparation({}, { ...EMPTY_METRICS, days: [], slowestHours: [] });

    expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
  });
});
