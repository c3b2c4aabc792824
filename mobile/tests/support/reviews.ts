import type { ReviewRead } from '@jaras/api-client';

import { STORE_ID } from './account';
import { api, buildPage } from './api';
import { NOW } from './appState';

export const REVIEWS_URL = `/stores/${STORE_ID}/reviews`;

export function buildReview(overrides: Partial<ReviewRead> = {}): ReviewRead {
  return {
    id: 'review-1',
    storeId: STORE_ID,
    orderId: 'order-1',
    orderNumber: 1048,
    customerName: 'Layla',
    rating: 2,
    comment: 'The food was cold.',
    reply: null,
    replyEditedCount: 0,
    repliedAt: null,
    createdAt: NOW,
    ...overrides,
  };
}

/** Serves `reviews` as the list, with a fixed summary. */
export function mockReviews(reviews: ReviewRead[]) {
  api.onGet(REVIEWS_URL).reply(200, buildPage(reviews));
  api.onGet(`/stores/${STORE_ID}/review-summary`).reply(200, {
    averageRating: 3.5,
    reviewCount: 4,
    awaitingReplyCount: 3,
    distribution: [2, 0, 0, 2, 0].map((count, index) => ({ rating: 5 - index, count })),
  });
}
