import { createOwner, signInDemoOwner } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('team of the demo store', async ({ openApp, t, context }) => {
  const page = await openApp(await signInDemoOwner(), '/team');
  const backButton = page.getByRole('button', { name: t('common.back'), exact: true });
  const inviteRow = page.getByRole('button', { name: t('team.invite.expiry', { time: '' }) });
  await expect(inviteRow).toBeVisible();
  await captureScreen(page, 'team');

  await page.getByRole('button', { name: 'Yousef Karim' }).click();
  await captureScreen(page, 'team-member');
  await backButton.click();

  await inviteRow.click();
  await captureScreen(page, 'team-invite');
  await backButton.click();

  await page.getByRole('button', { name: t('team.newInvite.title') }).click();
  await captureScreen(page, 'team-new-invite');
  await backButton.click();

  await context.setOffline(true);
  await captureScreen(page, 'team-offline');
  await context.setOffline(false);

  await page.getByRole('button', { name: t('team.transfer.label') }).click();
  await page.getByRole('radio', { name: 'ريم العتيبي' }).click();
  await captureScreen(page, 'team-transfer');
  await page.getByRole('button', { name: t('team.transfer.label') }).click();
  await captureScreen(page, 'team-transfer-confirmation');
});

test('team that fails to load, and then is empty', async ({ openApp, page, t }) => {
  await page.route('**/memberships?*', (route) => route.abort());
  await openApp(await createOwner(), '/team');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'team-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('team.empty.title'))).toBeVisible();
  await captureScreen(page, 'team-empty');
});
