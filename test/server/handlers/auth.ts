import { createUser, TEST_PHONE, TEST_TOKEN } from '../fixtures/auth';
import type { TestServer } from '../TestServer';

export function addAuthHandlers(server: TestServer): void {
  server
    .on('get', '/health', () => undefined)
    .on('post', '/auth/code', () => ({
      phone: TEST_PHONE,
      expiresInSeconds: 300,
    }))
    .on('post', '/auth/verify', () => ({
      token: TEST_TOKEN,
      user: createUser(),
    }))
    .on('post', '/auth/sign-out', () => undefined)
    .on('get', '/me', () => createUser())
    .on('post', '/idempotency-keys/{key}/resolve', () => ({
      isApplied: false,
    }));
}
