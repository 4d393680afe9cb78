import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { renderScreen } from '../../../../test/render';
import { createTestServer } from '../../../../test/server';
import { RedeemScreen } from '../RedeemScreen';
import { StoreScanScreen } from '../StoreScanScreen';

const PATH = '/store-requests/scans';

async function typeCode(code: string) {
  await userEvent.press(
    await screen.findByRole('button', { name: 'Type the code' })
  );
  await userEvent.paste(await screen.findByLabelText('Code'), code);
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

test('opens the request for a typed code', async () => {
  const { navigations } = await renderScreen(StoreScanScreen);
  await typeCode('7kq4 92mx');
  await waitFor(() =>
    expect(navigations).toMatchObject([
      { name: 'StoreRequest', params: { code: '7KQ4-92MX' } },
    ])
  );
});

test('keeps a refused code in its field', async () => {
  const server = createTestServer().refuse('post', PATH, 'store_code_unknown');
  await renderScreen(StoreScanScreen, { server });
  await typeCode('0000-0000');
  await screen.findByText(/couldn't find that code/);
  expect(screen.getByDisplayValue('0000-0000')).toBeOnTheScreen();
});

test('explains an expired QR', async () => {
  const server = createTestServer().refuse(
    'post',
    PATH,
    'store_request_expired'
  );
  await renderScreen(StoreScanScreen, { server });
  await fireEvent(await screen.findByTestId('qr-scanner'), 'scan', 'old');
  expect(await screen.findByText(/code has expired/)).toBeOnTheScreen();
});

test("opens the sale for a customer's scanned purchase code", async () => {
  const { navigations } = await renderScreen(RedeemScreen);
  await fireEvent(await screen.findByTestId('qr-scanner'), 'scan', 'B8TD41ZC');
  await waitFor(() =>
    expect(navigations).toMatchObject([
      { name: 'Sale', params: { saleId: 'sale-1' } },
    ])
  );
});
