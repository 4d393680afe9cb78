import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createAcceptedSale } from '../../../test/server/fixtures/checkout';
import { SalesScreen } from './SalesScreen';

test('offers a new sale on an empty day', async () => {
  await renderScreen(SalesScreen);
  expect(await screen.findByRole('button', { name: 'New sale' })).toBeEnabled();
});

test("lists the previous day's sales", async () => {
  const server = createTestServer().on(
    'get',
    '/checkout/sales',
    ({ query }) => ({
      items: query.daysAgo === '1' ? [createAcceptedSale()] : [],
      nextCursor: null,
    })
  );
  await renderScreen(SalesScreen, { server });
  await userEvent.press(
    await screen.findByRole('button', { name: 'Previous day' })
  );
  expect(await screen.findByText(/Maria Santos/)).toBeOnTheScreen();
});

test('offers a retry when the list fails', async () => {
  const server = createTestServer().refuse(
    'get',
    '/checkout/sales',
    'internal_error'
  );
  await renderScreen(SalesScreen, { server });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
});

test("loads the day's totals on Retry after they fail", async () => {
  const server = createTestServer().refuse(
    'get',
    '/checkout/summary',
    'internal_error'
  );
  await renderScreen(SalesScreen, { server });
  const retry = await screen.findByRole('button', { name: 'Retry' });
  server.on('get', '/checkout/summary', () => ({
    date: '2027-01-10',
    saleCount: 1,
    totalPrice: '11690.00',
    totalCollected: '0.00',
    totalNetProceeds: '11690.00',
  }));
  await userEvent.press(retry);
  expect(await screen.findByText('1 completed sale')).toBeOnTheScreen();
});
