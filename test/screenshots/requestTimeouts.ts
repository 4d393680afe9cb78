import type { Page } from '@playwright/test';

/** The API client's `REQUEST_TIMEOUT_MS`. */
const REQUEST_TIMEOUT_MS = 15_000;
const SUSPEND_EVENT = 'suspend-request-timeouts';

/**
 * Call it before the app loads. After the returned function runs, no request
 * times out, so a loading state lasts however long its variants take.
 */
export async function interceptRequestTimeouts(page: Page) {
  await page.addInitScript(
    ({ timeoutMs, eventName }) => {
      const startTimer = window.setTimeout.bind(window);
      let isSuspended = false;
      window.addEventListener(eventName, () => (isSuspended = true));
      Object.assign(window, {
        setTimeout: (onFire: () => void, delayMs?: number, ...args: []) =>
          startTimer(
            delayMs === timeoutMs ? () => isSuspended || onFire() : onFire,
            delayMs,
            ...args
          ),
      });
    },
    { timeoutMs: REQUEST_TIMEOUT_MS, eventName: SUSPEND_EVENT }
  );
  return () =>
    page.evaluate(
      (eventName) => window.dispatchEvent(new Event(eventName)),
      SUSPEND_EVENT
    );
}
