import type { Schemas } from '../../types';
import type { Services, Unsubscribe } from '../types';

export type LiveEvent = Schemas['LiveEvent'];
export type LiveTopic = LiveEvent['topic'];

/** The server sends a heartbeat every 25 s, so this allows one to be lost. */
export const HEARTBEAT_TIMEOUT_MS = 60_000;
const READY_TIMEOUT_MS = 15_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

type SocketServices = Pick<Services, 'config' | 'createSocket'>;

function parseEvent(data: unknown): LiveEvent | null {
  try {
    return JSON.parse(String(data)) as LiveEvent | null;
  } catch {
    return null;
  }
}

/** Keeps one WebSocket open. Each (re)connection starts with topic `ready`. */
export class LiveEventClient {
  private readonly services: SocketServices;
  private readonly listeners = new Set<(event: LiveEvent) => void>();

  constructor(services: SocketServices) {
    this.services = services;
  }

  subscribe(listener: (event: LiveEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Connects, and reconnects with backoff, until the result is called. */
  connect(token: string, onDisconnect: () => void): Unsubscribe {
    const url = `${this.services.config.apiUrl.replace(/^http/, 'ws')}/ws`;
    let socket: WebSocket | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;

    const schedule = (callback: () => void, delayMs: number) => {
      clearTimeout(timer);
      timer = setTimeout(callback, delayMs);
    };

    const close = () => {
      clearTimeout(timer);
      if (socket !== null) {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
        socket = null;
      }
    };

    const reconnect = () => {
      close();
      const delayMs = Math.min(
        MIN_RECONNECT_DELAY_MS * 2 ** failureCount++,
        MAX_RECONNECT_DELAY_MS
      );
      // Jitter keeps clients from reconnecting together after a deployment.
      schedule(open, delayMs * (0.5 + Math.random() / 2));
      onDisconnect();
    };

    const open = () => {
      socket = this.services.createSocket(url);
      socket.onopen = () => socket?.send(JSON.stringify({ token }));
      socket.onclose = reconnect;
      socket.onmessage = ({ data }) => {
        failureCount = 0;
        schedule(reconnect, HEARTBEAT_TIMEOUT_MS);
        const event = parseEvent(data);
        if (event !== null) {
          this.listeners.forEach((listener) => listener(event));
        }
      };
      schedule(reconnect, READY_TIMEOUT_MS);
    };

    open();
    return close;
  }
}
