import { RealtimeConnection } from '@/services/realtime/RealtimeConnection';

import { FakeWebSocket } from '../support/socket';

const listener = { onOpen: jest.fn(), onClose: jest.fn(), onFrame: jest.fn() };
let connection: RealtimeConnection;

beforeEach(() => {
  connection = new RealtimeConnection(listener);
  connection.start('wss://api.example.com/ws');
});

/** Closes the current socket and returns the fake time until the next one is created. */
function measureReconnectDelay() {
  const socket = FakeWebSocket.getLatest();
  const closedAt = Date.now();
  socket.close();
  jest.advanceTimersToNextTimer();
  expect(FakeWebSocket.getLatest()).not.toBe(socket);
  return Date.now() - closedAt;
}

function acceptWithoutPongs() {
  FakeWebSocket.getLatest().answersPings = false;
  FakeWebSocket.getLatest().acceptHandshake();
}

test('the backoff doubles from 1 s to 30 s', () => {
  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a received frame resets the backoff', () => {
  measureReconnectDelay();

  FakeWebSocket.getLatest().acceptHandshake();

  expect(measureReconnectDelay()).toBe(1000);
});

test('a handshake alone does not reset the backoff', () => {
  measureReconnectDelay();

  acceptWithoutPongs();

  expect(measureReconnectDelay()).toBe(2000);
});

test('a connection check reconnects at once and resets the backoff', () => {
  measureReconnectDelay();
  FakeWebSocket.getLatest().close();

  connection.checkConnection();

  expect(FakeWebSocket.instances).toHaveLength(3);
  expect(measureReconnectDelay()).toBe(1000);
});

test('a handshake that never completes is abandoned', () => {
  jest.advanceTimersByTime(11_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('an idle socket that answers pings stays open', () => {
  FakeWebSocket.getLatest().acceptHandshake();

  jest.advanceTimersByTime(600_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('the heartbeat closes a socket that stops answering', () => {
  FakeWebSocket.getLatest().acceptHandshake();
  FakeWebSocket.getLatest().answersPings = false;

  jest.advanceTimersByTime(13_000);

  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test('a late frame of an abandoned socket is ignored', () => {
  const socket = FakeWebSocket.getLatest();
  acceptWithoutPongs();
  jest.advanceTimersByTime(6000);

  socket.deliverFrame({ type: 'notification.read', data: { storeId: 'store-1' } });

  expect(listener.onFrame).not.toHaveBeenCalled();
});

test('a frame is refused before the handshake', () => {
  expect(connection.sendFrame({ type: 'ping' })).toBe(false);
  expect(FakeWebSocket.getLatest().sentFrames).toEqual([]);
});

test('a stopped connection never reconnects', () => {
  FakeWebSocket.getLatest().close();

  connection.stop();
  connection.checkConnection();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
