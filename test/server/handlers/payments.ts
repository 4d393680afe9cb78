import type { TestServer } from '../TestServer';

/** Default handlers for payment and wallet. */
export function addPaymentsHandlers(_server: TestServer): void {}
