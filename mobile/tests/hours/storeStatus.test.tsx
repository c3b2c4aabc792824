import { screen } from '@testing-library/react-native';

import { buildStore, STORE_ID, STORE_URL } from '../support/account';
import { api, buildErrorBody, getRequestBodies } from '../support/api';
import { buildAvailability, buildClosedAvailability, mockSchedule } from '../support/hours';
import {
  advanceTime,
  pressControl,
  receiveFrame,
  renderApp,
  setNetworkState,
  settleRequests,
} from '../support/renderApp';

const STATUS_URL = `${STORE_URL}/status`;
const IN_ONE_MINUTE = '2027-01-11T09:01:00Z';
const busyAvailability = buildAvailability({ status: 'busy', statusUntil: IN_ONE_MINUTE });

async function renderOrders(availability = buildAvailability()) {
  mockSchedule({ availability });
  await renderApp('/');
}

function getPill(status: string) {
  return screen.getByRole('button', { name: `Store status: ${status}` });
}

beforeEach(() => {
  api.onPut(STATUS_URL).reply(200, buildStore());
});

describe('status sheet', () => {
  test.each([
    ['Busy, 30 minutes, until 12:30 PM', { status: 'busy', duration: 'thirty_minutes' }],
    ['Busy, 1 hour, until 1:00 PM', { status: 'busy', duration: 'one_hour' }],
    ['Closed, Rest of today, until 9:00 AM', { status: 'closed', duration: 'rest_of_today' }],
    ['Closed, Until changed, no end time', { status: 'closed', duration: null }],
  ])('"%s" is two taps from Orders', async (optionName, expectedBody) => {
    await renderOrders();

    await pressControl('Store status: Open');
    await pressControl(optionName);

    expect(getRequestBodies('put', STATUS_URL)).toEqual([expectedBody]);
  });

  test('Open ends a closure and updates the header', async () => {
    await renderOrders(buildClosedAvailability({ status: 'closed' }));
    await pressControl('Store status: Closed');
    mockSchedule();

    await pressControl('Open', 'radio');

    expect(getRequestBodies('put', STATUS_URL)).toEqual([{ status: 'open' }]);
    expect(getPill('Open')).toBeOnTheScreen();
  });

  test('a failed change shows the error and keeps the sheet open', async () => {
    await renderOrders();
    api.onPut(STATUS_URL).reply(503, buildErrorBody('service_unavailable'));

    await pressControl('Store status: Open');
    await pressControl(/^Busy, 1 hour/);

    expect(screen.getByText(/isn't responding/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Busy, 1 hour/ })).toBeEnabled();
  });

  test('options are disabled offline', async () => {
    await renderOrders();
    await setNetworkState(false);

    await pressControl('Store status: Open');

    expect(screen.getByRole('button', { name: /^Closed, 1 hour/ })).toBeDisabled();
  });

  test('links to the hours when they override the status', async () => {
    await renderOrders(buildClosedAvailability());

    await pressControl('Store status: Closed');
    await pressControl(/working hours keep the store closed/);

    expect(screen.getByRole('heading', { name: 'Working hours' })).toBeOnTheScreen();
  });
});

describe('header', () => {
  test('shows closed and the reason when the hours override the open status', async () => {
    await renderOrders(buildClosedAvailability({ opensAt: '2027-01-11T15:00:00Z' }));

    expect(getPill('Closed')).toBeOnTheScreen();
    expect(screen.getByText('Outside hours, opens today at 6:00 PM')).toBeOnTheScreen();
  });

  test('refetches on a store.updated frame', async () => {
    await renderOrders();
    mockSchedule({ availability: busyAvailability });

    await receiveFrame({ type: 'store.updated', data: { storeId: STORE_ID } });

    expect(screen.getByText('Busy until 12:01 PM')).toBeOnTheScreen();
  });

  test('polls while the WebSocket is down', async () => {
    mockSchedule();
    await renderApp('/', { isSocketOpen: false });
    mockSchedule({ availability: busyAvailability });

    await advanceTime(10_000);

    expect(getPill('Busy')).toBeOnTheScreen();
  });

  test('refetches the next opening when closesAt passes', async () => {
    await renderOrders(buildAvailability({ closesAt: IN_ONE_MINUTE }));
    await advanceTime(50_000);
    mockSchedule({ availability: buildClosedAvailability({ opensAt: '2027-01-12T06:00:00Z' }) });

    await advanceTime(11_000);
    await settleRequests();

    expect(screen.getByText('Outside hours, opens tomorrow at 9:00 AM')).toBeOnTheScreen();
  });

  test.each([
    ['closesAt', buildAvailability({ closesAt: IN_ONE_MINUTE }), 'Open', 'Closed'],
    ['opensAt', buildClosedAvailability({ opensAt: IN_ONE_MINUTE }), 'Closed', 'Open'],
    ['statusUntil', busyAvailability, 'Busy', 'Open'],
  ])(
    'changes offline when %s passes',
    async (_field, availability, initialStatus, expectedStatus) => {
      await renderOrders(availability);
      await setNetworkState(false);

      await advanceTime(58_000);
      expect(getPill(initialStatus)).toBeOnTheScreen();
      await advanceTime(3000);

      expect(getPill(expectedStatus)).toBeOnTheScreen();
    },
  );

  test('stays closed when a closure ends outside the hours', async () => {
    await renderOrders(
      buildClosedAvailability({
        status: 'closed',
        statusUntil: IN_ONE_MINUTE,
        opensAt: '2027-01-11T15:00:00Z',
      }),
    );
    await setNetworkState(false);

    await advanceTime(61_000);

    expect(screen.getByText('Outside hours, opens today at 6:00 PM')).toBeOnTheScreen();
  });
});

describe('Store tab switch', () => {
  test('Busy requires a duration', async () => {
    mockSchedule();
    await renderApp('/store');

    await pressControl('Busy', 'tab');
    await pressControl(/1 hour/);

    expect(getRequestBodies('put', STATUS_URL)).toEqual([{ status: 'busy', duration: 'one_hour' }]);
  });

  test('Open applies immediately', async () => {
    mockSchedule({ availability: busyAvailability });
    await renderApp('/store');

    await pressControl('Open', 'tab');

    expect(getRequestBodies('put', STATUS_URL)).toEqual([{ status: 'open' }]);
  });
});
