import type { FailureCode } from '@jaras/api-client';

import type { QueuedMessage } from '@/stores/chatOutbox';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;
const MAX_PHOTO_ATTEMPT_COUNT = 3;
const RETRYABLE_CODES: FailureCode[] = [
  'network_error',
  'service_unavailable',
  'timeout',
  'unauthenticated',
  'unknown_upload',
];

/** Text is retried without limit. A photo is not, because it blocks the messages queued after it. */
export function shouldRetryDelivery(
  message: QueuedMessage,
  code: FailureCode,
  failureCount: number,
): boolean {
  const hasAttemptsLeft = !message.photoFileName || failureCount < MAX_PHOTO_ATTEMPT_COUNT;
  return RETRYABLE_CODES.includes(code) && hasAttemptsLeft;
}

/** The exponential backoff in milliseconds after `failureCount` failures. */
export function getRetryDelay(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

export function canRetryManually({ failureCode }: QueuedMessage): boolean {
  return failureCode !== undefined && failureCode !== 'chat_closed';
}
