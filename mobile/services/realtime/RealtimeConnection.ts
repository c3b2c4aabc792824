import type { ClientFrame, ServerFrame } from '@jaras/api-client';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const HEARTBEAT_INTERVAL_MS = 8000;
const HEARTBEAT_TIMEOUT_MS = 5000;
const HANDSHAKE_TIMEOUT_MS = 10_000;

interface RealtimeListener {
  onOpen: () => void;
  onClose: () => void;
  onFrame: (frame: ServerFrame) => void;
}

/** A WebSocket that reconnects with backoff, and detects a dead peer with a heartbeat. */
export class RealtimeConnection {
  private url: string | null = null;
  private socket: WebSocket | null = null;
  private isOpen = false;
  private reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  /** The one pending step: a reconnection, a ping, or the deadline of a handshake or a ping. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly listener: RealtimeListener) {}

  start(url: string): void {
    this.closeSocket();
    this.url = url;
    this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    this.openSocket();
  }

  stop(): void {
    this.url = null;
    this.closeSocket();
  }

  /** Skips the current wait and the backoff: pings an open socket, or reconnects a closed one. */
  checkConnection(): void {
    this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    if (this.isOpen) {
      this.sendPing();
    } else if (!this.socket) {
      this.openSocket();
    }
  }

  /** Returns false, and sends nothing, unless the socket is open. */
  sendFrame(frame: ClientFrame): boolean {
    if (this.isOpen) {
      this.socket?.send(JSON.stringify(frame));
    }
    return this.isOpen;
  }

  private openSocket(): void {
    if (this.url === null) {
      return;
    }
    const socket = new WebSocket(this.url);
    this.socket = socket;
    this.scheduleStep(() => this.scheduleReconnection(), HANDSHAKE_TIMEOUT_MS);
    socket.onopen = () => {
      this.isOpen = true;
      this.sendPing();
      this.listener.onOpen();
    };
    socket.onmessage = ({ data }) => {
      // A frame, not the handshake, resets the backoff: a proxy can accept and close in a loop.
      this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      this.scheduleStep(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
      this.listener.onFrame(JSON.parse(data) as ServerFrame);
    };
    socket.onclose = () => this.scheduleReconnection();
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    if (this.isOpen) {
      this.isOpen = false;
      this.listener.onClose();
    }
  }

  private sendPing(): void {
    this.scheduleStep(() => this.scheduleReconnection(), HEARTBEAT_TIMEOUT_MS);
    this.sendFrame({ type: 'ping' });
  }

  private scheduleReconnection(): void {
    this.closeSocket();
    this.scheduleStep(() => this.openSocket(), this.reconnectDelayMs);
    this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  private scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }
}
