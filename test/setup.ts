import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native/pure';
import { i18n } from '../src/locales';

configure({ asyncUtilTimeout: 10_000 });

// The cache persister's throttle cannot be cancelled, so its timer outlives
// the last test. An unreferenced timer does not keep the process running.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// Runs before the library's automatic cleanup, which first yields to the event
// loop and so lets a running animation update state outside `act`.
afterEach(cleanup);

beforeEach(async () => {
  await i18n.changeLanguage('en');
});
