import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createStore } from '../../../test/server/fixtures/origination';
import { StoreScreen } from './StoreScreen';

async function submitPrice(price: string, dealId?: string) {
  const { navigations } = await renderScreen(StoreScreen, {
    params: { storeId: 'store-1', dealId },
  });
  await userEvent.paste(await screen.findByLabelText('Price'), price);
  await userEvent.press(screen.getByText('See my plan'));
  return navigations;
}

test('quotes a price as people type it', async () => {
  expect(await submitPrice('₱11,690')).toMatchObject([
    {
      name: 'Quote',
      params: {
        product: 'installment',
        principal: '11690.00',
        dealId: 'deal-zero',
      },
    },
  ]);
});

test('selects the cheapest deal that covers the price', async () => {
  expect(await submitPrice('90000')).toMatchObject([
    { params: { dealId: 'deal-large' } },
  ]);
});

test("names the chosen deal's range when the price is outside it", async () => {
  expect(await submitPrice('90000', 'deal-zero')).toEqual([]);
  expect(
    screen.getByText('This deal is for items from ₱3,000 to ₱60,000.')
  ).toBeOnTheScreen();
});

test('keeps a malformed price and names the cause', async () => {
  await submitPrice('11.690');
  expect(screen.getByText(/at most 2 decimal places/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('11.690');
});

test('points to other stores when there is no deal', async () => {
  const server = createTestServer().on('get', '/stores/{id}', () =>
    createStore({ deals: [] })
  );
  await renderScreen(StoreScreen, { server, params: { storeId: 'store-1' } });
  expect(await screen.findByText('See other stores')).toBeOnTheScreen();
  expect(screen.queryByText('See my plan')).toBeNull();
});
