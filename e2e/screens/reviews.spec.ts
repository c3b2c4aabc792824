import * as api from '@jaras/api-client';

import { createOwner, signInDemoOwner } from '../support/actors';
import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { submitReview } from '../support/reviews';

test('reviews of a busy store', async ({ openApp, t }) => {
  const page = await openApp(await signInDemoOwner(), '/reviews');
  await expect(page.getByTestId('review-card').first()).toBeVisible();
  await captureScreen(page, 'reviews');

  await page.getByRole('checkbox', { name: t('reviews.stars', { count: 3 }) }).click();
  await expect(page.getByText('Tasty, but it took longer')).toBeInViewport();
  await captureScreen(page, 'reviews-filtered');

  await clickButton(page, t('reviews.reply.edit'));
  await captureScreen(page, 'reviews-edit-reply');
  await clickButton(page, t('common.close'));

  await page.getByText(t('reviews.reply.write')).click();
  await clickButton(page, t('reviews.reply.send'));
  await expect(page.getByText(t('validation.required'))).toBeVisible();
  await captureScreen(page, 'reviews-reply');
});

test('reviews of a new store', async ({ openApp, context, page, t }) => {
  const owner = await createOwner();
  await page.route('**/stores/*/review*', (route) => route.fulfill({ status: 503 }));
  await openApp(owner, '/reviews');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'reviews-error');

  await page.unrouteAll();
  await clickButton(page, t('common.retry'));
  await expect(page.getByText(t('reviews.empty.title'))).toBeVisible();
  await captureScreen(page, 'reviews-empty');

  const content = { rating: 1, comment: 'وصلني طلب شخص آخر، وانتظرت نصف ساعة حتى تم استبداله.' };
  const review = await submitReview(owner, content, 'Abdulrahman-Abdulaziz-Abdullatif Hassan');
  await api.setReviewReply(review.id, { reply: 'نعتذر منك.' }, owner.request);
  await api.setReviewReply(review.id, { reply: 'نعتذر منك، وطلبك القادم علينا.' }, owner.request);
  await page.goto(`/reviews?reviewId=${review.id}`);
  await expect(page.getByText(t('reviews.linkedReview'))).toBeVisible();
  await expect(page.getByText('1.0')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'reviews-linked-offline');
});
