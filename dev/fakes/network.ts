import type { NetworkService } from '../../src/services';
import { network as browserNetwork } from '../../src/services/browser/network';
import { showBanner } from '../device/Banner';
import { getDeviceState, subscribeToDevice } from '../device/deviceStore';
import { devApi } from '../panel/devApi';

const SLOW_DELAY_MS = 3_000;

function isServerReachable(): boolean {
  const { network } = getDeviceState();
  return network !== 'airplane' && network !== 'server-down';
}

function waitForAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_resolve, reject) => {
    const abort = () => reject(new DOMException('Aborted', 'AbortError'));
    if (signal?.aborted) {
      abort();
    }
    signal?.addEventListener('abort', abort);
  });
}

async function showNewestSms(): Promise<void> {
  const [message] = await devApi.fetchSmsMessages();
  if (message) {
    showBanner({ title: 'Messages', body: message.body });
  }
}

/** `no-response` delivers a write and loses its response: the worst case. */
export const fakeFetch: typeof fetch = async (input, init) => {
  const { network } = getDeviceState();
  if (!isServerReachable()) {
    throw new TypeError('Network request failed');
  }
  if (network === 'slow') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }
  const request = new Request(input, init);
  const response = await fetch(request);
  if (request.method === 'GET') {
    return response;
  }
  if (response.ok && request.url.endsWith('/code')) {
    void showNewestSms();
  }
  return network === 'no-response' ? waitForAbort(init?.signal) : response;
};

export function createFakeSocket(url: string): WebSocket {
  const socket = new WebSocket(url);
  const closeIfUnreachable = () => {
    if (!isServerReachable()) {
      socket.close();
    }
  };
  socket.addEventListener('close', subscribeToDevice(closeIfUnreachable));
  closeIfUnreachable();
  return socket;
}

export const fakeNetwork: NetworkService = {
  subscribe(listener) {
    const notify = () =>
      listener(getDeviceState().network !== 'airplane' && navigator.onLine);
    const unsubscribeFromDevice = subscribeToDevice(notify);
    const unsubscribeFromBrowser = browserNetwork.subscribe(notify);
    return () => {
      unsubscribeFromDevice();
      unsubscribeFromBrowser();
    };
  },
};
