import type { NetworkService } from '../types';

export const network: NetworkService = {
  subscribe(listener) {
    const notify = () => listener(navigator.onLine);
    window.addEventListener('online', notify);
    window.addEventListener('offline', notify);
    notify();
    return () => {
      window.removeEventListener('online', notify);
      window.removeEventListener('offline', notify);
    };
  },
};
