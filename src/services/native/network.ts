import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../types';

export function createNetworkService(apiUrl: string): NetworkService {
  // NetInfo probes a Google host unless it is given another URL.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return {
    // `isConnected` is null while unknown, which must not disable payments.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false)
      ),
  };
}
