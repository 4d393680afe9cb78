import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '../../types';
import type { Services } from '../types';
import { ApiError, readApiError } from './ApiError';
import { fetchWithTimeout } from './fetchWithTimeout';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  token: string | null;
  onUnauthorized?(): void;
  /** Called when a request gets no response, or a 5xx one. */
  onServerFailure?(): void;
}

export function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Every call on the client rejects with an `ApiError` unless it gets a 2xx. */
export function createApiClient(
  services: Pick<Services, 'config' | 'fetch'>,
  { token, onUnauthorized, onServerFailure }: ApiClientOptions
): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const response = await fetchWithTimeout(
      services.fetch,
      request,
      REQUEST_TIMEOUT_MS
    );
    if (!response.ok) {
      throw await readApiError(response);
    }
    return response;
  }

  function reportError(error: unknown): never {
    if (error instanceof ApiError && error.code === 'unauthenticated') {
      onUnauthorized?.();
    } else if (error instanceof ApiError && !error.isRefusal) {
      onServerFailure?.();
    }
    throw error;
  }

  return createClient<paths>({
    baseUrl: services.config.apiUrl,
    headers: token === null ? {} : createAuthHeaders(token),
    fetch: (request) => sendRequest(request).catch(reportError),
  });
}

/** Returns the body of a call: `unwrap(api.GET('/wallet', { signal }))`. */
export async function unwrap<Data>(
  call: Promise<{ data?: Data }>
): Promise<Data> {
  // openapi-fetch omits `data` only for failures, which have already thrown.
  return (await call).data as Data;
}
