import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { StoreRequestScreen } from './StoreRequestScreen';

const params = { code: '7KQ4-92MX' };

async function openQuote() {
  await userEvent.press(
    await screen.findByRole('button', { name: 'See my plan' })
  );
}

test("quotes the cheapest deal at the request's price by default", async () => {
  const { navigations } = await renderScreen(StoreRequestScreen, { params });
  await openQuote();
  expect(navigations[0]?.params).toEqual({
    product: 'installment',
    principal: '11690.00',
    dealId: 'zero-deal',
    itemName: 'Refrigerator',
    storeRequestCode: '7KQ4-92MX',
    termMonths: 12,
  });
});

test('quotes the deal that the borrower picks', async () => {
  const { navigations } = await renderScreen(StoreRequestScreen, { params });
  await userEvent.press(await screen.findByText('₱1,128.00 a month'));
  await openQuote();
  expect(navigations[0]?.params).toMatchObject({ dealId: 'long-deal' });
});

test('lists only the deals that offer the chosen term', async () => {
  await renderScreen(StoreRequestScreen, { params });
  await userEvent.press(await screen.findByText('24'));
  expect(screen.getAllByText(/a month$/)).toHaveLength(1);
});

test('offers another scan when the request is cancelled', async () => {
  const server = createTestServer().refuse(
    'post',
    '/store-requests/scans',
    'store_request_cancelled'
  );
  await renderScreen(StoreRequestScreen, { server, params });
  await screen.findByText('The cashier cancelled this sale.');
  expect(screen.getByRole('button', { name: 'Scan again' })).toBeEnabled();
});
