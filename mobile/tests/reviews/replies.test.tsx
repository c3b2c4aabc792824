import type { ReviewRead } from '@jaras/api-client';
import { fireEvent, screen } from '@testing-library/react-native';

import { api, buildErrorBody, getRequestBodies } from '../support/api';
import {
  pressControl,
  receiveFrame,
  renderApp,
  setNetworkState,
  settleRequests,
} from '../support/renderApp';
import { buildReview, mockReviews, REVIEWS_URL } from '../support/reviews';

const REPLY_URL = '/reviews/review-1/reply';

async function openReplySheet(review: ReviewRead) {
  mockReviews([review]);
  await renderApp('/reviews');
  fireEvent.press(screen.getByRole('button', { name: /^(Reply to Layla|Edit reply)$/ }));
}

async function submitReply(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your reply'), text);
  await settleRequests();
  await pressControl(/^(Send reply|Save final reply)$/);
}

test.each([null, 'Sorry.'])('a reply carries expectedReply=%p', async (reply) => {
  await openReplySheet(buildReview({ reply }));

  await submitReply(' We are sorry. ');

  expect(getRequestBodies('put', REPLY_URL)).toEqual([
    { reply: 'We are sorry.', expectedReply: reply },
  ]);
});

test('a saved reply shows under its review even if the refetch fails', async () => {
  await openReplySheet(buildReview());
  api.onPut(REPLY_URL).reply(200, buildReview({ reply: 'We are sorry.' }));
  api.onGet(REVIEWS_URL).timeout();

  await submitReply('We are sorry.');

  expect(screen.getByTestId('review-card')).toHaveTextContent(/was cold.*We are sorry/);
});

test('the one-edit limit is stated before the edit', async () => {
  await openReplySheet(buildReview({ reply: 'Sorry.' }));

  expect(screen.getByText(/A reply can be edited only once/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Sorry.');
});

test('an edited reply offers no further edit', async () => {
  mockReviews([buildReview({ reply: 'Sorry.', replyEditedCount: 1 })]);

  await renderApp('/reviews');

  expect(screen.getByText('Your reply · Edited')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit reply' })).toBeNull();
});

test('a blank reply is explained before any request', async () => {
  await openReplySheet(buildReview());

  await submitReply('  ');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(getRequestBodies('put', REPLY_URL)).toEqual([]);
});

test("a colleague's reply that arrives while typing does not become expectedReply", async () => {
  const changedReview = buildReview({ reply: 'From Omar' });
  await openReplySheet(buildReview());
  mockReviews([changedReview]);
  await receiveFrame({ type: 'review.updated', data: changedReview });

  await submitReply('From Huda');

  expect(getRequestBodies('put', REPLY_URL)).toMatchObject([{ expectedReply: null }]);
});

test("a conflict shows the colleague's reply and keeps the typed text as an edit", async () => {
  api.onPut(REPLY_URL).reply(409, buildErrorBody('reply_changed'));
  api.onGet('/reviews/review-1').reply(200, buildReview({ reply: 'From Omar' }));
  await openReplySheet(buildReview());

  await submitReply('From Huda');

  expect(screen.getByText('The reply was changed on another phone.')).toBeOnTheScreen();
  expect(screen.getByText('From Omar')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('From Huda');
  expect(screen.getByRole('button', { name: 'Save final reply' })).toBeEnabled();
});

test('closing the sheet with typed text asks first', async () => {
  await openReplySheet(buildReview());
  fireEvent.changeText(screen.getByLabelText('Your reply'), 'We are');
  await settleRequests();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('replying is disabled offline', async () => {
  mockReviews([buildReview()]);
  await renderApp('/reviews');

  await setNetworkState(false);

  expect(screen.getByRole('button', { name: 'Reply to Layla' })).toBeDisabled();
});
