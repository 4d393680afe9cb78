import {
  SESSION_KEY,
  SESSION_MARKER_KEY,
  type Session,
} from '../src/services/session/sessionStorage';
import type { Schemas } from '../src/types';
import { KEYCHAIN_PREFIX } from './device/deviceControls';

export interface TestLogin {
  label: string;
  phone: string;
  role: Schemas['CurrentUser']['role'];
  pin: string | null;
}

export interface SmsMessage {
  phone: string;
  body: string;
}

interface RequestOptions {
  body?: object;
  token?: string;
  headers?: Record<string, string>;
}

/** Calls gaan-dev directly, past the fake device's network switches. */
export class DevApi {
  readonly apiUrl: string;

  constructor(apiUrl: string) {
    this.apiUrl = apiUrl;
  }

  /** Rejects with the response's status and body unless it is a 2xx. */
  async request<Response = unknown>(
    method: string,
    path: string,
    { body, token, headers }: RequestOptions = {}
  ): Promise<Response> {
    const response = await fetch(this.apiUrl + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return (text === '' ? undefined : JSON.parse(text)) as Response;
  }

  get<Response = unknown>(path: string, token?: string) {
    return this.request<Response>('GET', path, { token });
  }

  post<Response = unknown>(path: string, body?: object, token?: string) {
    return this.request<Response>('POST', path, { body, token });
  }

  /** Newest first; every number's messages when `phone` is omitted. */
  async fetchSmsMessages(phone?: string): Promise<SmsMessage[]> {
    const query = phone ? `?phone=${encodeURIComponent(phone)}` : '';
    return (await this.get<{ items: SmsMessage[] }>(`/dev/sms${query}`)).items;
  }

  async fetchCode(phone: string): Promise<string> {
    const [message] = await this.fetchSmsMessages(phone);
    const code = message?.body.match(/\b\d{6}\b/)?.[0];
    if (code === undefined) {
      throw new Error(`No SMS with a code was sent to ${phone}`);
    }
    return code;
  }

  async fetchLogins(): Promise<TestLogin[]> {
    return (await this.get<{ items: TestLogin[] }>('/dev/logins')).items;
  }

  /** Signs in through the real code flow, and returns the session token. */
  async signIn(phone: string): Promise<string> {
    await this.post('/auth/code', { phone });
    const code = await this.fetchCode(phone);
    const body = { phone, code };
    return (await this.post<{ token: string }>('/auth/verify', body)).token;
  }

  async fetchClock(): Promise<string> {
    return (await this.get<{ now: string }>('/dev/clock')).now;
  }

  /** Moves the clock forward, and resolves after the jobs due have run. */
  async setClock(now: string): Promise<void> {
    await this.post('/dev/clock', { now });
  }

  async advanceClock(durationMs: number): Promise<void> {
    const now = Date.parse(await this.fetchClock());
    await this.setClock(new Date(now + durationMs).toISOString());
  }

  async setAutoSettle(autoSettle: boolean): Promise<void> {
    await this.post('/dev/settings', { autoSettle });
  }

  /** The localStorage entries with which the preview starts signed in. */
  async createSessionEntries(token: string): Promise<Record<string, string>> {
    const user = await this.get<Schemas['CurrentUser']>('/me', token);
    const session: Session = { token, user };
    return {
      [KEYCHAIN_PREFIX + SESSION_KEY]: JSON.stringify(session),
      [SESSION_MARKER_KEY]: 'true',
    };
  }
}
