import * as api from '@jaras/api-client';

import { createOwner, createStaff, signInDemoOwner } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { clickButton, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getStoreClock, parseDayHours, pickValue, saveWeek } from '../support/hours';

const LONG_NAME = 'Kitchen renovation and annual staff holiday, main branch';

async function createOwnerWithHours() {
  const owner = await createOwner();
  const usualHours = '11:00-23:00';
  await saveWeek(owner, [
    usualHours,
    usualHours,
    '',
    usualHours,
    '11:00-02:00',
    '08:00-11:30 13:30-00:30',
    usualHours,
  ]);
  for (const [name, firstDayOffset, lastDayOffset, dayText] of [
    ['Ramadan', 31, 59, '17:00-03:00'],
    ['عيد الفطر', 60, 62, ''],
    [LONG_NAME, 400, 400, '08:00-11:00 16:00-20:00'],
  ] as const) {
    const startDate = getStoreClock(24 * firstDayOffset).date;
    const endDate = getStoreClock(24 * lastDayOffset).date;
    await api.createSpecialHours(
      owner.storeId,
      { name, startDate, endDate, ...parseDayHours(dayText) },
      owner.request,
    );
  }
  return owner;
}

test('store tab', async ({ openApp, t }) => {
  const page = await openApp(await signInDemoOwner(), '/store');
  await expect(page.getByText(t('store.menu.fulfilment.both'))).toBeVisible();
  await captureScreen(page, 'store-tab');

  await openTab(page, t('hours.status.busy'));
  await captureScreen(page, 'store-tab-busy-sheet');
});

test('store status', async ({ openApp, t }) => {
  const owner = await createOwner({ name: 'Abu Khalid Damascene Grill and Shawarma House' });
  const page = await openApp(await createStaff(owner, ['orders', 'settings']));
  const pill = page.getByRole('button', { name: `${t('hours.status.title')}:` });
  await pill.click();
  await captureScreen(page, 'status-sheet');

  await page
    .getByRole('button', { name: t('hours.status.durations.thirty_minutes') })
    .first()
    .click();
  await expect(pill).toContainText(t('hours.status.busy'));
  await captureScreen(page, 'status-busy');

  await saveWeek(owner, Array(7).fill(`${getStoreClock(20).time}-${getStoreClock(22).time}`));
  await expect(pill).toContainText(t('hours.status.closed'));
  await captureScreen(page, 'status-outside-hours');

  await page.context().setOffline(true);
  await pill.click();
  await expect(page.getByText(t('hours.status.offline'))).toBeVisible();
  await captureScreen(page, 'status-sheet-offline');

  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await openTab(page, t('common.tabs.store'));
  await captureScreen(page, 'store-tab-offline');
});

test('working hours and editors', async ({ openApp, t, language }) => {
  const page = await openApp(await createOwnerWithHours(), '/settings/hours');
  await expect(page.getByText('Ramadan')).toBeVisible();
  await captureScreen(page, 'hours');
  await page.getByText(LONG_NAME).scrollIntoViewIfNeeded();
  await captureScreen(page, 'hours-special-list');

  await clickButton(page, 'Ramadan');
  await expect(page.getByText(t('hours.special.hours'))).toBeVisible();
  await captureScreen(page, 'hours-special-editor');
  await clickButton(page, t('common.back'));

  await page.getByRole('button', { name: language === 'ar' ? 'الجمعة' : 'Friday' }).click();
  await expect(page.getByText(t('hours.day.copyTo'))).toBeVisible();
  await captureScreen(page, 'hours-day');

  await page.getByRole('checkbox', { name: t('hours.day.everyDay') }).click();
  await pickValue(page.getByRole('button', { name: `${t('hours.day.opens')}:` }).last(), '10:00');
  await captureScreen(page, 'hours-day-overlap');
});

test('working hours of a new store', async ({ openApp, t }) => {
  const page = await openApp(await createOwner(), '/settings/hours');
  await expect(page.getByText(t('hours.special.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'hours-new-store');

  await clickButton(page, t('hours.week.setAll'));
  await captureScreen(page, 'hours-whole-week');
  await clickButton(page, t('common.back'));

  await clickButton(page, t('hours.special.add'));
  await clickButton(page, t('common.save'));
  await expect(page.getByText(t('validation.required'))).toBeVisible();
  await captureScreen(page, 'hours-special-errors');
});

test('working hours that fail to load', async ({ openApp, page, t }) => {
  await page.route('**/stores/*/hours', (route) => route.abort());
  await openApp(await createOwner(), '/settings/hours');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'hours-error');
});
