import * as api from '@jaras/api-client';

import { createCustomer, createOwner, createStaff, submitOrder } from '../support/actors';
import { clickButton, getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getStoreClock, parseDayHours, pickValue, saveWeek } from '../support/hours';

const STORE_CLOSED = { code: 'store_closed' };

/** A time zone whose current hour is 12. The sign in an `Etc/GMT` name is inverted. */
function getNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

test('a split, overnight week refuses a customer between its intervals', async ({ openApp }) => {
  const owner = await createOwner({ timezone: getNoonTimeZone() });
  const customer = await createCustomer();
  const expectedDay = parseDayHours('08:00-11:30 13:30-02:00');
  const page = await openApp(owner, '/store');

  await clickButton(page, 'Working hours');
  await clickButton(page, 'Set the whole week');
  await clickButton(page, 'Add hours after a break');
  for (const [index, { opens, closes }] of expectedDay.intervals.entries()) {
    await pickValue(getButton(page, /^Opens/).nth(index), opens);
    await pickValue(getButton(page, /^Closes/).nth(index), closes);
  }
  await expect(getButton(page, /^Closes next day/)).toBeVisible();
  await clickButton(page, 'Save for 7 days');

  await expect(page.getByText('Closed, opens today at 1:30 PM').last()).toBeVisible();
  const { days } = await api.getWeeklyHours(owner.storeId, owner.request);
  expect(days).toMatchObject(Array(7).fill(expectedDay));
  await expect(submitOrder(customer, owner)).rejects.toMatchObject(STORE_CLOSED);
});

test('a status change reaches a second device and customers', async ({
  openApp,
  openSecondDevice,
}) => {
  const [owner, customer] = await Promise.all([createOwner(), createCustomer()]);
  const ownerPage = await openApp(owner);
  const staffPage = await openSecondDevice(await createStaff(owner, ['orders']));
  await expect(getButton(staffPage, 'Store status: Open')).toBeVisible();

  await clickButton(ownerPage, 'Store status: Open');
  await clickButton(ownerPage, 'Closed, Rest of today');
  await expect(staffPage.getByText('Closed until 12:00 AM')).toBeVisible();
  await expect(submitOrder(customer, owner)).rejects.toMatchObject(STORE_CLOSED);

  await clickButton(staffPage, 'Store status: Closed');
  await staffPage.getByRole('radio', { name: 'Open' }).click();
  await expect(getButton(ownerPage, 'Store status: Open')).toBeVisible();
  await expect(submitOrder(customer, owner)).resolves.toMatchObject({ status: 'new' });
});

test('the header changes when statusUntil passes', async ({ openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner);
  await expect(getButton(page, 'Store status: Open')).toBeVisible();

  const statusUntil = new Date(Date.now() + 12_000).toISOString();
  await api.setStoreStatus(owner.storeId, { status: 'closed', statusUntil }, owner.request);

  await expect(getButton(page, 'Store status: Closed')).toBeVisible();
  await expect(page.getByText('Open 24 hours')).toBeVisible();
});

test('special hours close the store until they are deleted', async ({ openApp }) => {
  const [owner, customer] = await Promise.all([createOwner(), createCustomer()]);
  const page = await openApp(owner, '/settings/hours');

  await clickButton(page, 'Add special hours');
  await clickButton(page, 'Eid al-Fitr');
  await pickValue(getButton(page, /^First day/), getStoreClock().date);
  await pickValue(getButton(page, /^Last day/), getStoreClock(48).date);
  await clickButton(page, 'Save');
  await expect(page.getByText('Special hours apply: Eid al-Fitr')).toBeVisible();
  await expect(submitOrder(customer, owner)).rejects.toMatchObject(STORE_CLOSED);

  await clickButton(page, 'Eid al-Fitr');
  await clickButton(page, 'Delete special hours');
  await clickButton(page, /^Delete$/);
  await expect(page.getByText('Nothing planned')).toBeVisible();
  await expect(submitOrder(customer, owner)).resolves.toMatchObject({ status: 'new' });
});

test.describe('a phone in another time zone', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test("shows the store's times and weekday", async ({ openApp }) => {
    const owner = await createOwner();
    await saveWeek(owner, Array(7).fill('11:00-02:00'));
    const weekday = new Date().toLocaleDateString('en', {
      weekday: 'long',
      timeZone: 'Asia/Riyadh',
    });

    const page = await openApp(owner, '/settings/hours');

    await expect(page.getByText('Riyadh time')).toBeVisible();
    await expect(getButton(page, `${weekday} · Today: 11:00 AM – 2:00 AM next day`)).toBeVisible();
    await expect(
      page.getByText(/^(Open until 2:00|Closed, opens today at 11:00)\sAM$/),
    ).toBeVisible();
  });
});
