import type { AccountMembership, Language, ServerFrame } from '@jaras/api-client';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { act, renderRouter } from 'expo-router/testing-library';
import path from 'node:path';

import { activateLanguage } from '@/services/i18n';
import { useConnectivityStore } from '@/stores/connectivity';
import { useSessionStore } from '@/stores/session';

import { buildAccount, USER_ID } from './account';
import { api } from './api';
import { FakeWebSocket } from './socket';

// Long enough for a chain of dependent requests and their renders.
const SETTLE_DURATION_MS = 10;
const SETTLE_ROUND_COUNT = 4;

interface RenderOptions {
  language?: Language;
  memberships?: AccountMembership[];
  isSignedIn?: boolean;
  isSocketOpen?: boolean;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function settleRequests() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await advanceTime(SETTLE_DURATION_MS);
  }
}

/** Renders the app's real routes at `url`, and waits for its first requests. */
export async function renderApp(url: string, options: RenderOptions = {}) {
  const { language = 'en', memberships, isSignedIn = true, isSocketOpen = isSignedIn } = options;
  const account = buildAccount(memberships);
  api.onGet('/me').reply(200, { ...account, user: { ...account.user, language } });
  await activateLanguage(language);
  useSessionStore.setState({ session: isSignedIn ? { token: 'token-1', userId: USER_ID } : null });
  const result = renderRouter(path.join(__dirname, '../../app'), { initialUrl: url });
  if (isSocketOpen) {
    act(() => FakeWebSocket.getLatest().acceptHandshake());
  }
  await settleRequests();
  return result;
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleRequests();
}

export async function receiveFrame(frame: ServerFrame) {
  act(() => FakeWebSocket.getLatest().deliverFrame(frame));
  await settleRequests();
}

/** Drops or restores the network, and the WebSocket with it. */
export async function setNetworkState(hasNetwork: boolean) {
  act(() => {
    useConnectivityStore.setState({ hasNetwork });
    onlineManager.setOnline(hasNetwork);
    if (hasNetwork) {
      FakeWebSocket.getLatest().acceptHandshake();
    } else {
      FakeWebSocket.getLatest().close();
    }
  });
  await settleRequests();
}
