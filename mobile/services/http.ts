import { httpClient } from '@jaras/api-client';
import { type AxiosError, type AxiosResponse, isCancel } from 'axios';

import { synchronizeClock } from '@/services/serverClock';
import { createBearerHeaders, endSession } from '@/services/session';
import { useConnectivityStore } from '@/stores/connectivity';
import { useSessionStore } from '@/stores/session';

/** Returns the absolute URL of `path`, a path on the server such as an image's. */
export function getServerUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function getSessionHeaders(): Record<string, string> {
  const { session } = useSessionStore.getState();
  return session ? createBearerHeaders(session.token) : {};
}

function observeResponse(response: AxiosResponse | undefined): void {
  useConnectivityStore.setState({ isServerReachable: response !== undefined });
  const serverTime: unknown = response?.headers['x-server-time'];
  if (typeof serverTime === 'string') {
    synchronizeClock(serverTime);
  }
}

/** A late 401 for an earlier session's token must not end the current session. */
function isCurrentSessionRefused({ response, config }: AxiosError): boolean {
  const { Authorization } = getSessionHeaders();
  return (
    response?.status === 401 &&
    Authorization !== undefined &&
    config?.headers.Authorization === Authorization
  );
}

export function configureHttpClient(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
  httpClient.interceptors.request.use((config) => {
    config.headers.set(getSessionHeaders(), false);
    return config;
  });
  httpClient.interceptors.response.use(
    (response) => {
      observeResponse(response);
      return response;
    },
    async (error: AxiosError) => {
      const { response } = error;
      if (isCurrentSessionRefused(error)) {
        await endSession();
      }
      if (!isCancel(error)) {
        observeResponse(response);
      }
      throw error;
    },
  );
}
