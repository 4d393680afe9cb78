import uuid from 'react-native-uuid';
import type { KeyValueStore } from '../types';
import { ApiError } from './ApiError';
import { unwrap, type ApiClient } from './createApiClient';

export const PENDING_REQUEST_KEY = 'pendingMoneyRequest';

export interface MoneyRequest {
  path: string;
  pathParams?: object;
  body?: object;
}

interface PendingRequest {
  key: string;
  /** The request as JSON, without its PIN. */
  request: string;
}

function serializeWithoutPin(request: MoneyRequest): string {
  return JSON.stringify(request, (name, value: unknown) =>
    name === 'pin' ? undefined : value
  );
}

/**
 * Sends an account's money requests one at a time, so that none applies twice.
 * A request stays in storage, with its Idempotency-Key, until its outcome is
 * known. Only the caller that sent it may retry with that key: to any other
 * caller an equal request may be a new one, such as the next installment.
 */
export class MoneyRequestSender {
  private readonly api: ApiClient;
  private readonly storage: KeyValueStore;
  private retryableCallerId: string | null = null;
  private inFlight: { request: string; result: Promise<unknown> } | null = null;
  private resolution: Promise<boolean> | null = null;

  constructor(api: ApiClient, storage: KeyValueStore) {
    this.api = api;
    this.storage = storage;
  }

  send(request: MoneyRequest, callerId: string): Promise<unknown> {
    const serialized = serializeWithoutPin(request);
    if (this.inFlight !== null) {
      return this.inFlight.request === serialized
        ? this.inFlight.result
        : Promise.reject(new ApiError('request_in_progress'));
    }
    const result = this.sendOnce(request, serialized, callerId).finally(() => {
      this.inFlight = null;
    });
    this.inFlight = { request: serialized, result };
    return result;
  }

  /**
   * Resolves a request that an earlier launch or session left behind, and
   * returns whether it was applied. One that can still be retried is left.
   */
  async resolveAbandonedRequest(): Promise<boolean> {
    const isAbandoned =
      this.inFlight === null && this.retryableCallerId === null;
    return isAbandoned && this.resolvePendingRequest();
  }

  private async sendOnce(
    request: MoneyRequest,
    serialized: string,
    callerId: string
  ): Promise<unknown> {
    const pending =
      this.retryableCallerId === callerId ? await this.readPending() : null;
    const isRetry = pending?.request === serialized;
    if (!isRetry && (await this.resolvePendingRequest())) {
      throw new ApiError('previous_request_applied');
    }

    const key = isRetry ? pending.key : uuid.v4();
    const record: PendingRequest = { key, request: serialized };
    await this.storage.setItem(PENDING_REQUEST_KEY, JSON.stringify(record));
    this.retryableCallerId = callerId;
    try {
      const response = await this.post(request, key);
      await this.deletePending();
      return response;
    } catch (error) {
      // A refused retry (a wrong PIN, say) reveals nothing about the attempt
      // that timed out before it, so the key has to stay.
      if (!isRetry && error instanceof ApiError && error.isRefusal) {
        await this.deletePending();
      }
      throw error;
    }
  }

  private post(request: MoneyRequest, key: string): Promise<unknown> {
    // useMoneyMutation has already checked `request` against the route's types.
    const post = this.api.POST as (
      path: string,
      options: object
    ) => Promise<{ data?: unknown }>;
    return unwrap(
      post(request.path, {
        params: { path: request.pathParams },
        headers: { 'Idempotency-Key': key },
        body: request.body,
      })
    );
  }

  private resolvePendingRequest(): Promise<boolean> {
    // Resolving retires the key even if the response is lost.
    this.retryableCallerId = null;
    this.resolution ??= this.fetchPendingOutcome().finally(() => {
      this.resolution = null;
    });
    return this.resolution;
  }

  private async fetchPendingOutcome(): Promise<boolean> {
    const pending = await this.readPending();
    if (pending === null) {
      return false;
    }
    const { isApplied } = await unwrap(
      this.api.POST('/idempotency-keys/{key}/resolve', {
        params: { path: { key: pending.key } },
      })
    );
    await this.deletePending();
    return isApplied;
  }

  private async readPending(): Promise<PendingRequest | null> {
    const stored = await this.storage.getItem(PENDING_REQUEST_KEY);
    return stored === null ? null : (JSON.parse(stored) as PendingRequest);
  }

  private async deletePending(): Promise<void> {
    await this.storage.removeItem(PENDING_REQUEST_KEY);
    this.retryableCallerId = null;
  }
}
