import { createOwner, signInDemoOwner } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('team of the demo store', async ({ openApp, t, context }) => {
  const page = await openApp(await signInDemoOwner(), '/team');
  const backButton = page.getByRole('button', { name: t('common.back'), exact: true });
  const inviteRow = page.getByRole('button', { name: t('team.invite.expiry', { time: '' }) });
  await expect(inviteRow).toBeVisible();
  await captureScreen(page, 'team');

  await clickButton(page, 'Yousef Karim');
  await captureScreen(page, 'team-member');
  await clickButton(page, t('team.removal.label'));
  await captureScreen(page, 'team-removal-confirmation');
  await clickButton(page, t('common.cancel'));
  await backButton.click();

  await inviteRow.click();
  await captureScreen(page, 'team-invite');
  await clickButton(page, t('team.revocation.label'));
  await captureScreen(page, 'team-revocation-confirmation');
  await clickButton(page, t('team.revocation.cancel'));
  await backButton.click();

  await clickButton(page, t('team.newInvite.title'));
  await captureScreen(page, 'team-new-invite');
  await backButton.click();

  await context.setOffline(true);
  await captureScreen(page, 'team-offline');
  await context.setOffline(false);

  await clickButton(page, t('team.transfer.label'));
  await page.getByRole('radio', { name: 'ريم العتيبي' }).click();
  await captureScreen(page, 'team-transfer');
  await clickButton(page, t('team.transfer.label'));
  await captureScreen(page, 'team-transfer-confirmation');
});

test('team that fails to load, and then is empty', async ({ openApp, page, t }) => {
  await page.route('**/memberships?*', (route) => route.abort());
  await openApp(await createOwner(), '/team');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'team-error');

  await page.unrouteAll();
  await clickButton(page, t('common.retry'));
  await expect(page.getByText(t('team.empty.title'))).toBeVisible();
  await captureScreen(page, 'team-empty');
});
