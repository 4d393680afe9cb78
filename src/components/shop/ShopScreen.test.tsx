import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import {
  createDeal,
  createStore,
} from '../../../test/server/fixtures/origination';
import { addDays, getBusinessDate } from '../../utils';
import { ShopScreen } from './ShopScreen';

function createServerWithOneMatch(
  isMatch: (query: Record<string, unknown>) => boolean
) {
  return createTestServer().on('get', '/stores', ({ query }) => ({
    items: isMatch(query) ? [createStore({ name: 'Narra Living' })] : [],
    nextCursor: null,
  }));
}

function renderDealEndingIn(dayCount: number) {
  const validUntil = addDays(getBusinessDate(Date.now()), dayCount);
  const server = createTestServer().on('get', '/offers', () => ({
    deals: [createDeal({ validUntil })],
    cashMonthlyRate: '0.0690',
  }));
  return renderScreen(ShopScreen, { server });
}

test('shows the end date of a deal that ends soon', async () => {
  await renderDealEndingIn(10);
  expect(await screen.findByText(/^Until \w+\s\d+$/)).toBeOnTheScreen();
});

test('omits the end date of a deal that ends years away', async () => {
  await renderDealEndingIn(3650);
  await screen.findByText('Featured deal');
  expect(screen.queryByText(/^Until/)).toBeNull();
});

test('opens the featured deal at its store', async () => {
  const { navigations } = await renderScreen(ShopScreen);
  await userEvent.press(await screen.findByText(/0% interest/));
  expect(navigations).toMatchObject([
    { name: 'Store', params: { storeId: 'store-1', dealId: 'deal-zero' } },
  ]);
});

test('searches as the borrower types', async () => {
  await renderScreen(ShopScreen, {
    server: createServerWithOneMatch(({ search }) => search === 'narra'),
  });
  await userEvent.type(
    await screen.findByLabelText('Search stores'),
    ' narra '
  );
  expect(await screen.findByText('Narra Living')).toBeOnTheScreen();
});

test('clears a category that has no store', async () => {
  await renderScreen(ShopScreen, {
    server: createServerWithOneMatch(({ category }) => !category),
  });
  await userEvent.press(await screen.findByText('Bikes'));
  await userEvent.press(await screen.findByText('Show all stores'));
  expect(await screen.findByText('Narra Living')).toBeOnTheScreen();
});

test('offers a cash loan when there are no stores', async () => {
  const { navigations } = await renderScreen(ShopScreen, {
    server: createServerWithOneMatch(() => false),
  });
  await userEvent.press(await screen.findByText('Get cash'));
  expect(navigations).toMatchObject([{ name: 'CashLoan' }]);
});

test('retries after a failed load', async () => {
  const server = createTestServer().refuse(
    'get',
    '/stores',
    'internal_error',
    500
  );
  await renderScreen(ShopScreen, { server });
  const retry = await screen.findByText('Retry');
  server.on('get', '/stores', () => ({
    items: [createStore()],
    nextCursor: null,
  }));
  await userEvent.press(retry);
  expect(await screen.findByText('Appliances · In store')).toBeOnTheScreen();
});

test('opens the store scanner', async () => {
  const { navigations } = await renderScreen(ShopScreen);
  await userEvent.press(
    await screen.findByRole('button', { name: 'Scan store QR' })
  );
  expect(navigations).toMatchObject([{ name: 'StoreScan' }]);
});
