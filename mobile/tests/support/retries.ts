import { getRequestBodies } from './api';

/** Asserts that `url` received two POST requests with one `requestId`. */
export function expectReusedRequestId(url: string) {
  const requestIds = getRequestBodies('post', url).map(({ requestId }) => requestId);
  expect(requestIds).toEqual([expect.any(String), requestIds[0]]);
}
