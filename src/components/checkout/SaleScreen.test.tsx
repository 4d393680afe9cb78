import { act, screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import {
  createAcceptedSale,
  createSale,
} from '../../../test/server/fixtures/checkout';
import type { Schemas } from '../../types';
import { SaleScreen } from './SaleScreen';

const PATH = '/checkout/sales/{id}';

function renderSale(sale: Schemas['Sale'], isRepeatRedemption = false) {
  const server = createTestServer().on('get', PATH, () => sale);
  const params = { saleId: sale.id, isRepeatRedemption };
  return renderScreen(SaleScreen, { server, params });
}

function createHandedOverSale(isReturnable: boolean) {
  const handedOverAt = '2027-01-10T01:05:00Z';
  return createAcceptedSale(
    { status: 'handed_over' },
    { handedOverAt, isReturnable }
  );
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test("counts down by the server's clock", async () => {
  await renderSale(createSale());
  expect(
    await screen.findByText(/Expires in (30:00|29:5\d)/)
  ).toBeOnTheScreen();
});

test('replaces the QR with what to collect on a live event', async () => {
  const { server } = await renderSale(createSale());
  await screen.findByText('7KQ4-92MX');
  server.on('get', PATH, () => createAcceptedSale());
  await act(() => server.emit('sale'));
  await screen.findByText('Collect from the customer');
  expect(screen.queryByText('7KQ4-92MX')).toBeNull();
});

test('confirms the handover with the amount to collect', async () => {
  const { server } = await renderSale(createAcceptedSale());
  const handedOver = createHandedOverSale(true);
  await pressButton('Confirm handover');
  await screen.findByText(/Collect ₱3,669.41 from Maria Santos/);
  server.on('post', `${PATH}/handover`, () => handedOver);
  server.on('get', PATH, () => handedOver);
  await pressButton('Yes, handed over');
  expect(await screen.findByText('Item handed over')).toBeOnTheScreen();
});

test('calls the handover a dispatch at an online store', async () => {
  await renderSale(createAcceptedSale({ isDispatch: true }));
  expect(
    await screen.findByRole('button', { name: 'Confirm dispatch' })
  ).toBeEnabled();
});

test('shows a refused cancellation in its sheet', async () => {
  const { server } = await renderSale(createSale());
  server.refuse('post', `${PATH}/cancellation`, 'not_found');
  await pressButton('Cancel this sale');
  await pressButton('Yes, cancel it');
  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn't find/);
});

test('states both amounts of a return', async () => {
  await renderSale(createHandedOverSale(true));
  await pressButton('Record a return');
  expect(
    await screen.findByText(/Refund ₱3,669.41 .* owes Gaan ₱8,020.59/)
  ).toBeOnTheScreen();
});

test('offers no return after its last day', async () => {
  await renderSale(createHandedOverSale(false));
  await screen.findByText('Item handed over');
  expect(screen.queryByRole('button', { name: 'Record a return' })).toBeNull();
});

test('warns about a code that was redeemed before', async () => {
  await renderSale(createHandedOverSale(true), true);
  expect(await screen.findByText(/code was used before/)).toBeOnTheScreen();
});

test('disables the handover while offline', async () => {
  const { services } = await renderSale(createAcceptedSale());
  await screen.findByText('Collect from the customer');
  await act(() => services.network.setConnected(false));
  expect(
    screen.getByRole('button', { name: 'Confirm handover' })
  ).toBeDisabled();
});
