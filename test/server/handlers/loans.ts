import type { TestServer } from '../TestServer';

/** Default handlers for home, loans, flexi, rewards and inbox. */
export function addLoansHandlers(_server: TestServer): void {}
