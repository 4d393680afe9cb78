import type { TestServer } from '../TestServer';

/** Default handlers for onboarding and profile. */
export function addIdentityHandlers(_server: TestServer): void {}
