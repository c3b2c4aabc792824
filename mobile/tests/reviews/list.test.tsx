import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { buildMembership } from '../support/account';
import { api } from '../support/api';
import { pressControl, receiveFrame, renderApp, settleRequests } from '../support/renderApp';
import { buildReview, mockReviews, REVIEWS_URL } from '../support/reviews';

async function toggleFilter(name: RegExp) {
  await pressControl(name, 'checkbox');
}

function getLastListParams() {
  return api.history.get.filter(({ url }) => url === REVIEWS_URL).at(-1)?.params;
}

beforeEach(() => mockReviews([buildReview()]));

test('the average fills part of a star', async () => {
  await renderApp('/reviews');

  const fills = within(screen.getByLabelText('Rated 3.5 out of 5')).getAllByTestId('star-fill');

  expect(fills.map(({ props }) => StyleSheet.flatten(props.style).width)).toEqual([
    18, 18, 18, 9, 0,
  ]);
});

test('a bar and the awaiting-reply chip filter the list together', async () => {
  await renderApp('/reviews');

  await toggleFilter(/^2 stars, 2 reviews/);
  await toggleFilter(/^Awaiting reply · 3/);

  expect(getLastListParams()).toEqual({ rating: 2, awaitingReply: true });
});

test('a filter without matches offers the whole list', async () => {
  await renderApp('/reviews');
  mockReviews([]);
  await toggleFilter(/^4 stars/);

  await pressControl('Show all reviews');

  expect(screen.getByText('The food was cold.')).toBeOnTheScreen();
});

test('an invalid rating in a link is ignored', async () => {
  await renderApp('/reviews?rating=9');

  expect(getLastListParams()).toEqual({ awaitingReply: false });
});

test('a link clears the filters and highlights its review without repeating it', async () => {
  const linkedReview = buildReview({ id: 'review-2', comment: 'Linked' });
  mockReviews([buildReview(), linkedReview]);
  api.onGet('/reviews/review-2').reply(200, linkedReview);
  await renderApp('/reviews');
  await toggleFilter(/^5 stars/);

  act(() => router.navigate('/reviews?reviewId=review-2'));
  await settleRequests();

  expect(screen.getAllByText('Linked')).toHaveLength(1);
  expect(screen.getByText('From your alert')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'All' })).toBeChecked();
});

test('choosing a filter unpins the linked review', async () => {
  api.onGet('/reviews/review-2').reply(200, buildReview({ id: 'review-2', comment: 'Linked' }));
  await renderApp('/reviews?reviewId=review-2');
  expect(screen.getByText('Linked')).toBeOnTheScreen();

  await toggleFilter(/^5 stars/);

  expect(screen.queryByText('Linked')).toBeNull();
});

test('a review.updated frame refreshes the list', async () => {
  const newReview = buildReview({ id: 'review-2', comment: 'Still hot.' });
  await renderApp('/reviews');
  mockReviews([newReview, buildReview()]);

  await receiveFrame({ type: 'review.updated', data: newReview });

  expect(screen.getByText('Still hot.')).toBeOnTheScreen();
});

test('the order link opens the order', async () => {
  const app = await renderApp('/reviews');

  await pressControl('Order #1048');

  expect(app.getPathname()).toBe('/orders/order-1');
});

test('a member without the orders permission sees the order number but no link', async () => {
  const memberships = [buildMembership({ role: 'staff', permissions: ['reviews'] })];

  await renderApp('/reviews', { memberships });

  expect(screen.getByText(/Order #1048/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Order #1048' })).toBeNull();
});
