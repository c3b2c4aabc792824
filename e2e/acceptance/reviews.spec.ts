import * as api from '@jaras/api-client';

import { createOwner } from '../support/actors';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { submitReview } from '../support/reviews';

test('acceptance 12: review reply', async ({ openApp }) => {
  const owner = await createOwner();
  const review = await submitReview(owner, { rating: 2, comment: 'The food was cold.' });
  const page = await openApp(owner, '/reviews');
  const card = page.getByTestId('review-card');

  await clickButton(page, 'Reply to Layla');
  await page.getByRole('textbox', { name: 'Your reply' }).fill('We are sorry.');
  await clickButton(page, 'Send reply');
  await expect(card).toContainText(/The food was cold\..*We are sorry\./);

  await clickButton(page, 'Edit reply');
  await expect(page.getByText('A reply can be edited only once.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Your reply' }).fill('Your next wrap is on us.');
  await clickButton(page, 'Save final reply');
  await expect(page.getByRole('dialog')).toBeHidden();

  await expect(card).toContainText('Your next wrap is on us.');
  await expect(page.getByRole('button', { name: 'Edit reply' })).toBeHidden();
  await expect(
    api.setReviewReply(review.id, { reply: 'A second edit' }, owner.request),
  ).rejects.toMatchObject({ code: 'reply_already_edited' });
});

test('a new review appears without a refresh', async ({ openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/reviews');
  await expect(page.getByText('No reviews yet')).toBeVisible();

  await submitReview(owner, { rating: 4, comment: 'Generous portions.' });

  await expect(page.getByTestId('review-card')).toContainText('Generous portions.');
  await expect(page.getByText('4.0')).toBeVisible();
});

test('a linked review is shown above newer ones', async ({ openApp }) => {
  const owner = await createOwner();
  const review = await submitReview(owner, { rating: 2, comment: 'Older review' });
  await submitReview(owner, { rating: 5, comment: 'Newer review' });

  const page = await openApp(owner, `/reviews?reviewId=${review.id}`);

  const getTop = async (text: string) => (await page.getByText(text).boundingBox())!.y;
  await expect
    .poll(async () => (await getTop('Newer review')) - (await getTop('Older review')))
    .toBeGreaterThan(0);
});
