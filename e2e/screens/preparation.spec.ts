import { createOwner, signInDemoOwner } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('preparation time with history', async ({ openApp, t }) => {
  const page = await openApp(await signInDemoOwner(), '/settings/preparation');
  const slowestHoursHeading = page.getByText(t('preparation.stats.slowestHours'));
  await expect(slowestHoursHeading).toBeVisible();
  await captureScreen(page, 'preparation');

  await slowestHoursHeading.evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'preparation-stats');
});

test('preparation time of a new store', async ({ openApp, t }) => {
  const page = await openApp(await createOwner(), '/settings/preparation');
  await expect(page.getByText(t('preparation.stats.emptyTitle'))).toBeVisible();
  await page.getByRole('switch').click();
  await captureScreen(page, 'preparation-auto-reject');
});

test('preparation statistics that fail to load', async ({ openApp, page, t }) => {
  await page.route('**/prep-stats', (route) => route.abort());
  await openApp(await createOwner(), '/settings/preparation');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'preparation-error');
});
