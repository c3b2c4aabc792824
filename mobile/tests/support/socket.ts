import type { ClientFrame, ServerFrame } from '@jaras/api-client';

/** A WebSocket that stays connecting until a test calls `acceptHandshake`. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;
  sentFrames: ClientFrame[] = [];
  answersPings = true;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static install() {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  static getLatest() {
    return FakeWebSocket.instances.at(-1)!;
  }

  acceptHandshake() {
    this.onopen?.();
  }

  deliverFrame(frame: ServerFrame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  send(data: string) {
    const frame: ClientFrame = JSON.parse(data);
    this.sentFrames.push(frame);
    if (frame.type === 'ping' && this.answersPings) {
      this.deliverFrame({ type: 'pong', data: { serverTime: new Date().toISOString() } });
    }
  }

  close() {
    this.onclose?.();
  }
}
