import { type ErrorCode, httpClient } from '@jaras/api-client';
import AxiosMockAdapter from 'axios-mock-adapter';

/** The server's stand-in. A route without a handler answers 404. */
export const api = new AxiosMockAdapter(httpClient);

export function buildErrorBody(code: ErrorCode, details?: Record<string, unknown>) {
  return { code, message: code, details };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

/** The JSON bodies sent to `url` so far. */
export function getRequestBodies(method: 'post' | 'put' | 'patch', url: string) {
  return api.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data ?? 'null'));
}
