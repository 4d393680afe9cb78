import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://api.example.test';

test('probes the API for reachability', () => {
  createNetworkService(API_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health` })
  );
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%p as %p', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkService(API_URL).subscribe(listener);

  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  emitState?.({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
