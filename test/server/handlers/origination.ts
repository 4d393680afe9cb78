import type { TestServer } from '../TestServer';

/** Default handlers for shop, quote and cash. */
export function addOriginationHandlers(_server: TestServer): void {}
