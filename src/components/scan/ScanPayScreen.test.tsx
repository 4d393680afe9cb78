import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { enterPin, renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createDecodedScan } from '../../../test/server/fixtures/scan';
import type { Schemas } from '../../types';
import { ScanPayScreen } from './ScanPayScreen';

function renderConfirmation(
  scan?: Partial<Schemas['DecodedScan']>,
  server = createTestServer()
) {
  const params = { payload: 'merchant', scan: createDecodedScan(scan) };
  return renderScreen(ScanPayScreen, { server, params });
}

async function typeAmount(text: string) {
  await userEvent.paste(await screen.findByLabelText('Amount'), text);
}

async function payWithPin(buttonName: string) {
  await userEvent.press(
    await screen.findByRole('button', { name: buttonName })
  );
  await enterPin('246810');
}

test('pays a typed amount and opens the receipt', async () => {
  const { server, navigations } = await renderConfirmation();
  await typeAmount('₱1,500.5');
  await payWithPin('Pay ₱1,500.50');
  await waitFor(() =>
    expect(navigations.at(-1)).toMatchObject({ name: 'CreditPurchase' })
  );
  expect(server.getRequests('post', '/scan/pay')).toMatchObject([
    { body: { payload: 'merchant', amount: '1500.50', pin: '246810' } },
  ]);
});

test('has no field for a fixed amount', async () => {
  await renderConfirmation({ amount: '20.00' });
  await screen.findByRole('button', { name: 'Pay ₱20.00' });
  expect(screen.queryByLabelText('Amount')).toBeNull();
});

test("names the server's total when there is a fee", async () => {
  const charge = { fee: '3.00', tip: '0.00', total: '203.00' };
  const server = createTestServer().on('post', '/scan/decode', () =>
    createDecodedScan({ charge })
  );
  await renderConfirmation({ hasFee: true }, server);
  await typeAmount('200');
  expect(
    await screen.findByRole('button', { name: 'Pay ₱203.00' })
  ).toBeEnabled();
});

test('explains a malformed amount beside the field', async () => {
  await renderConfirmation();
  await typeAmount('10.005');
  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));
  expect(await screen.findByText(/at most 2 decimal places/)).toBeOnTheScreen();
});

test.each([
  ['49,000', 'Pay ₱49,000.00', /Exceeds available limit/],
  ['50,001', 'Pay ₱50,001.00', /Up to ₱50,000 at a time/],
])('disables Pay for %s', async (text, name, reason) => {
  await renderConfirmation();
  await typeAmount(text);
  await screen.findByText(reason);
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('keeps the amount after a refusal', async () => {
  const server = createTestServer().refuse(
    'post',
    '/scan/pay',
    'qr_already_paid'
  );
  await renderConfirmation({}, server);
  await typeAmount('500');
  await payWithPin('Pay ₱500.00');
  await screen.findByText(/You already paid this code/);
  expect(screen.getByDisplayValue('500')).toBeOnTheScreen();
});
