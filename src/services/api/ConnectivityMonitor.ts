import type { Services, Unsubscribe } from '../types';
import { fetchWithTimeout } from './fetchWithTimeout';

const PROBE_TIMEOUT_MS = 8_000;
export const PROBE_INTERVAL_MS = 3_000;

type MonitoredServices = Pick<Services, 'config' | 'fetch' | 'network'>;

/**
 * Online means that the link is up and the server answers. After a failed
 * request it probes GET /health, and keeps probing until that succeeds.
 */
export class ConnectivityMonitor {
  private readonly services: MonitoredServices;
  private onChange: ((isOnline: boolean) => void) | null = null;
  private isLinkUp = true;
  private isServerUp = true;
  private isProbing = false;
  private probeTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(services: MonitoredServices) {
    this.services = services;
  }

  start(onChange: (isOnline: boolean) => void): Unsubscribe {
    this.onChange = onChange;
    const unsubscribe = this.services.network.subscribe((isLinkUp) => {
      this.isLinkUp = isLinkUp;
      this.publish();
      if (!this.isServerUp) {
        this.checkServer();
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(this.probeTimer);
      this.onChange = null;
    };
  }

  readonly checkServer = (): void => {
    if (this.onChange !== null && this.isLinkUp && !this.isProbing) {
      void this.probeServer();
    }
  };

  private async probeServer(): Promise<void> {
    clearTimeout(this.probeTimer);
    this.isProbing = true;
    const request = new Request(`${this.services.config.apiUrl}/health`);
    this.isServerUp = await fetchWithTimeout(
      this.services.fetch,
      request,
      PROBE_TIMEOUT_MS
    ).then(
      (response) => response.ok,
      () => false
    );
    this.isProbing = false;
    this.publish();
    if (!this.isServerUp && this.onChange !== null) {
      this.probeTimer = setTimeout(this.checkServer, PROBE_INTERVAL_MS);
    }
  }

  private publish(): void {
    this.onChange?.(this.isLinkUp && this.isServerUp);
  }
}
