import { createTestServer } from '../../../test/server';
import { createTestServices } from '../../../test/services';
import { ConnectivityMonitor, PROBE_INTERVAL_MS } from './ConnectivityMonitor';

function startMonitor() {
  const server = createTestServer();
  const services = createTestServices(server);
  const monitor = new ConnectivityMonitor(services);
  const onChange = jest.fn();
  monitor.start(onChange);
  return { server, services, monitor, onChange };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('is offline while the link is down', () => {
  const { services, onChange } = startMonitor();

  services.network.setConnected(false);

  expect(onChange).toHaveBeenLastCalledWith(false);
});

test('stays online when one request fails and the server is healthy', async () => {
  const { monitor, onChange } = startMonitor();

  monitor.checkServer();
  await jest.advanceTimersByTimeAsync(0);

  expect(onChange).not.toHaveBeenCalledWith(false);
});

test('is offline from a failed probe until a later one succeeds', async () => {
  const { server, monitor, onChange } = startMonitor();
  server.isReachable = false;
  monitor.checkServer();
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);
  expect(onChange).toHaveBeenLastCalledWith(false);

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

  expect(onChange).toHaveBeenLastCalledWith(true);
});
