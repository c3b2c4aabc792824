export const RATINGS = [1, 2, 3, 4, 5];

export interface ReviewFilters {
  rating: number | undefined;
  awaitingReply: boolean;
}

/** The filters as route parameters. */
export type ReviewFilterParams = { rating?: string; awaitingReply?: string };

export const NO_FILTERS: ReviewFilters = { rating: undefined, awaitingReply: false };

export function hasActiveFilter({ rating, awaitingReply }: ReviewFilters): boolean {
  return rating !== undefined || awaitingReply;
}

export function parseFilterParams(params: ReviewFilterParams): ReviewFilters {
  return {
    rating: RATINGS.find((rating) => String(rating) === params.rating),
    awaitingReply: params.awaitingReply === 'true',
  };
}

export function serializeFilters({ rating, awaitingReply }: ReviewFilters): ReviewFilterParams {
  return { rating: rating?.toString(), awaitingReply: awaitingReply ? 'true' : undefined };
}
