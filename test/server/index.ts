import { addAuthHandlers } from './handlers/auth';
import { addIdentityHandlers } from './handlers/identity';
import { addLoansHandlers } from './handlers/loans';
import { addOriginationHandlers } from './handlers/origination';
import { addPaymentsHandlers } from './handlers/payments';
import { addScanHandlers } from './handlers/scan';
import { addSupportHandlers } from './handlers/support';
import { TestServer } from './TestServer';

export { Refusal, TestServer } from './TestServer';

/** A server with every feature's default handlers; override them with `on`. */
export function createTestServer(): TestServer {
  const server = new TestServer();
  addAuthHandlers(server);
  addIdentityHandlers(server);
  addOriginationHandlers(server);
  addPaymentsHandlers(server);
  addLoansHandlers(server);
  addScanHandlers(server);
  addSupportHandlers(server);
  return server;
}
