import type { Locator, Page } from '@playwright/test';
import type { DeviceActivity } from '../../../dev/device/deviceControls.ts';
import {
  DEVICE_STATE_KEY,
  type DeviceState,
} from '../../../dev/device/deviceState.ts';
import type { ServerDriver } from './ServerDriver.ts';

const ANIMATION_MS = 350;

export interface OpenOptions {
  device?: Partial<DeviceState>;
  language?: 'en' | 'fil';
  /** A `gaan://` link to open once the app has started. */
  link?: string;
}

/** One phone: the preview in a page, with its fake device. */
export class AppDriver {
  readonly page: Page;
  private readonly server: ServerDriver;
  private readonly previewUrl: string;

  constructor(page: Page, server: ServerDriver, previewUrl: string) {
    this.page = page;
    this.server = server;
    this.previewUrl = previewUrl;
  }

  openSignedOut(options?: OpenOptions): Promise<void> {
    return this.open({}, options);
  }

  async openSignedIn({ token }: { token: string }, options?: OpenOptions) {
    await this.open(await this.server.createSessionEntries(token), options);
  }

  /** A cold start that keeps storage and the device's switches. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  setDevice(changes: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate(
      (value) => window.fakeDevice.update(value),
      changes
    );
  }

  /** Holds a QR code in front of the camera until a scanner reads it. */
  showQrCode(payload: string): Promise<void> {
    return this.setDevice({ qrPayload: payload });
  }

  openLink(url: string): Promise<void> {
    return this.page.evaluate(
      (value) => window.fakeDevice.openLink(value),
      url
    );
  }

  /** Notifications, shared files, opened URLs and copied text so far. */
  getActivity(): Promise<DeviceActivity> {
    return this.page.evaluate(() => window.fakeDevice.activity);
  }

  /** Visible text only: screens lower in the stack stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  openTab(name: string | RegExp): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  async enterPin(pin: string): Promise<void> {
    for (const digit of pin) {
      await this.getButton(digit).click();
    }
  }

  async saveScreenshot(path: string): Promise<void> {
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForTimeout(ANIMATION_MS);
    await this.page.screenshot({ path });
  }

  private async open(
    sessionEntries: Record<string, string>,
    { device, language = 'en', link }: OpenOptions = {}
  ): Promise<void> {
    const entries = {
      ...sessionEntries,
      [DEVICE_STATE_KEY]: JSON.stringify({ hasOverlays: false, ...device }),
      'preferences.language': language,
      'preferences.theme': 'system',
    };
    // Storage is filled from a page of the same origin that runs no app.
    await this.page.goto(`${this.previewUrl}/app.css`);
    await this.page.evaluate((items) => {
      localStorage.clear();
      for (const [key, value] of Object.entries(items)) {
        localStorage.setItem(key, value);
      }
    }, entries);
    await this.page.goto(`${this.previewUrl}/?device`);
    if (link !== undefined) {
      await this.openLink(link);
    }
  }
}
