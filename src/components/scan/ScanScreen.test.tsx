import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createTestServices } from '../../../test/services';
import type { PermissionStatus } from '../../services';
import { ScanScreen } from './ScanScreen';

async function scanCode(payload: string) {
  await fireEvent(await screen.findByTestId('qr-scanner'), 'scan', payload);
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** The camera has never been asked for, and the request gets `answer`. */
function renderWithPermissionAnswer(answer: PermissionStatus) {
  const server = createTestServer();
  const services = createTestServices(server);
  services.permissions.checkPermission.mockResolvedValue('denied');
  services.permissions.requestPermission.mockResolvedValue(answer);
  return renderScreen(ScanScreen, { server, services });
}

test('explains the camera before it asks for the permission', async () => {
  const { services } = await renderWithPermissionAnswer('granted');
  await screen.findByText('Use your camera to scan');
  expect(services.permissions.requestPermission).not.toHaveBeenCalled();
  await pressButton('Allow camera');
  expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
});

test.each(['denied', 'blocked'] as const)(
  'offers Settings when the request is %s',
  async (answer) => {
    const { services } = await renderWithPermissionAnswer(answer);
    await pressButton('Allow camera');
    await pressButton('Open Settings');
    expect(services.permissions.openSettings).toHaveBeenCalled();
  }
);

test('turns on the torch', async () => {
  await renderScreen(ScanScreen);
  await pressButton('Turn on the flashlight');
  expect(screen.getByTestId('qr-scanner')).toHaveProp('isTorchOn', true);
});

test('decodes a code once, however many frames report it', async () => {
  const server = createTestServer().hang('post', '/scan/decode');
  await renderScreen(ScanScreen, { server });
  await scanCode('merchant');
  await scanCode('merchant');
  await waitFor(() =>
    expect(server.getRequests('post', '/scan/decode')).toHaveLength(1)
  );
});

test('opens the confirmation for a merchant code', async () => {
  const { navigations } = await renderScreen(ScanScreen);
  await scanCode('merchant');
  await waitFor(() =>
    expect(navigations).toMatchObject([
      { name: 'ScanPay', params: { payload: 'merchant' } },
    ])
  );
});

test("opens the store's deals for a cashier's QR", async () => {
  const { navigations } = await renderScreen(ScanScreen);
  await scanCode('gaan://store-request/7KQ492MX');
  expect(navigations).toMatchObject([
    { name: 'StoreRequest', params: { code: '7KQ492MX' } },
  ]);
});

test.each([
  ['qr_invalid', "We can't read this code"],
  ['qr_unsupported', "This isn't a QR Ph code"],
  ['qr_personal_code', 'This is a personal code'],
] as const)('stops the camera and explains %s', async (code, title) => {
  const server = createTestServer().refuse('post', '/scan/decode', code);
  await renderScreen(ScanScreen, { server });
  await scanCode('bad');
  await screen.findByText(title);
  expect(
    screen.getByTestId('qr-scanner', { includeHiddenElements: true })
  ).toHaveProp('isActive', false);
});

test('offers a retry when the camera fails', async () => {
  await renderScreen(ScanScreen);
  await fireEvent(
    await screen.findByTestId('qr-scanner'),
    'error',
    new Error()
  );
  await pressButton('Retry');
  expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
});

test('replaces the camera while offline', async () => {
  const { services } = await renderScreen(ScanScreen);
  await screen.findByTestId('qr-scanner');
  await act(() => services.network.setConnected(false));
  await screen.findByText("You're offline");
  expect(screen.queryByTestId('qr-scanner')).toBeNull();
});

test('replaces the camera on a rooted device', async () => {
  const server = createTestServer();
  const services = createTestServices(server);
  services.deviceIntegrity.isRooted.mockReturnValue(true);
  await renderScreen(ScanScreen, { server, services });
  await screen.findByText('Scan to Pay is paused');
  expect(screen.queryByTestId('qr-scanner')).toBeNull();
});
