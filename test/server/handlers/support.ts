import type { TestServer } from '../TestServer';

/** Default handlers for chat and agent. */
export function addSupportHandlers(_server: TestServer): void {}
