import type { TestServer } from '../TestServer';

/** Default handlers for scan and checkout. */
export function addScanHandlers(_server: TestServer): void {}
