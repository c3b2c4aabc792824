import { fireEvent, screen } from '@testing-library/react-native';

import { api, buildErrorBody, getRequestBodies } from '../support/api';
import { buildOrder } from '../support/orders';
import {
  addMinutesToNow,
  buildOrderAt,
  CONFLICT_MESSAGE,
  mockOrders,
  PREP_TIME_URL,
  receiveOrderUpdate,
  TRANSITION_URL,
} from '../support/orderScreens';
import { pressControl, renderApp } from '../support/renderApp';

async function openCardSheet(buttonName: RegExp) {
  mockOrders([buildOrder()]);
  await renderApp('/');
  await pressControl(buttonName);
}

describe('accept sheet', () => {
  beforeEach(() => openCardSheet(/^Choose preparation time/));

  test('explains the suggestion', () => {
    expect(
      screen.getByText('Orders this size took about 16 min, and 3 orders are being prepared now.'),
    ).toBeOnTheScreen();
  });

  test('shows the clock time that a preset and a step result in', async () => {
    await pressControl('45 min', 'radio');
    await pressControl('Increase Preparation time');

    expect(screen.getByText('Ready by 12:50 PM')).toBeOnTheScreen();
  });

  test('accepts with any value of the picker', async () => {
    await pressControl('Other', 'radio');
    fireEvent(screen.getByLabelText('Exact time'), 'valueChange', 117, 112);

    await pressControl('Accept order');

    expect(getRequestBodies('post', TRANSITION_URL)).toMatchObject([{ prepMinutes: 117 }]);
  });

  test('stays open after a change elsewhere, and sends the stage that it opened with', async () => {
    api.onPost(TRANSITION_URL).reply(409, buildErrorBody('stale_status'));
    await receiveOrderUpdate(buildOrderAt('ready'));

    await pressControl('Accept order');

    expect(getRequestBodies('post', TRANSITION_URL)).toMatchObject([{ fromStatus: 'new' }]);
    expect(screen.getByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('Accept order')).toBeNull();
  });
});

describe('reject sheet', () => {
  beforeEach(() => openCardSheet(/^Reject/));

  test.each(['', '  no  ', '🙏🙏', 'x'.repeat(201)])('blocks invalid reason %#', async (reason) => {
    fireEvent.changeText(screen.getByLabelText('Reason'), reason);

    await pressControl('Reject order');

    expect(screen.getByRole('alert')).toHaveTextContent(/characters/);
    expect(getRequestBodies('post', TRANSITION_URL)).toEqual([]);
  });

  test('sends a preset reason', async () => {
    await pressControl('Out of item', 'radio');
    await pressControl('Reject order');

    expect(getRequestBodies('post', TRANSITION_URL)).toMatchObject([
      { toStatus: 'rejected', reason: 'Out of item' },
    ]);
  });

  test('does not turn into a cancellation when the order is accepted elsewhere', async () => {
    await pressControl('Out of item', 'radio');
    await receiveOrderUpdate(buildOrderAt('preparing'));

    await pressControl('Reject order');

    expect(getRequestBodies('post', TRANSITION_URL)).toMatchObject([
      { fromStatus: 'new', toStatus: 'rejected' },
    ]);
  });

  test('keeps a typed reason after a failure', async () => {
    api.onPost(TRANSITION_URL).timeout();
    fireEvent.changeText(screen.getByLabelText('Reason'), 'The oven is broken');

    await pressControl('Reject order');

    expect(screen.getByDisplayValue('The oven is broken')).toBeOnTheScreen();
  });

  test('asks before discarding a typed reason', async () => {
    fireEvent.changeText(screen.getByLabelText('Reason'), 'The oven is broken');

    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('change time sheet', () => {
  async function openChangeTimeSheet(readyBy: string) {
    mockOrders([buildOrderAt('preparing', { readyBy })]);
    await renderApp('/orders/order-1');
    await pressControl(/^Change time/);
  }

  test('moves the time earlier', async () => {
    await openChangeTimeSheet(addMinutesToNow(20));

    await pressControl('−10 min', 'radio');
    await pressControl('Update time');

    expect(getRequestBodies('post', PREP_TIME_URL)).toMatchObject([{ deltaMinutes: -10 }]);
  });

  test('sends the readyBy that it opened with', async () => {
    await openChangeTimeSheet(addMinutesToNow(20));
    await receiveOrderUpdate(
      buildOrderAt('preparing', { version: 3, readyBy: addMinutesToNow(30) }),
    );

    await pressControl('Update time');

    expect(getRequestBodies('post', PREP_TIME_URL)).toMatchObject([
      { expectedReadyBy: addMinutesToNow(20) },
    ]);
  });

  test('disables the button beneath it just after closing', async () => {
    api.onPost(PREP_TIME_URL).reply(200, buildOrderAt('preparing', { version: 3 }));
    await openChangeTimeSheet(addMinutesToNow(20));

    await pressControl('Update time');

    expect(screen.getByRole('button', { name: /^Mark ready/ })).toBeDisabled();
  });

  test('counts from now for an overdue order', async () => {
    await openChangeTimeSheet(addMinutesToNow(-8));

    expect(screen.getByText('Ready by 12:05 PM')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: '−5 min' })).toBeNull();
  });
});
