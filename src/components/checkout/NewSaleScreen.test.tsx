import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer, Refusal } from '../../../test/server';
import { NewSaleScreen } from './NewSaleScreen';

async function submitSale(itemName: string, price: string) {
  await userEvent.paste(await screen.findByLabelText('Item'), itemName);
  await userEvent.paste(screen.getByLabelText('Price'), price);
  await userEvent.press(screen.getByRole('button', { name: 'Show QR' }));
}

test('starts a sale and opens it', async () => {
  const { server, navigations } = await renderScreen(NewSaleScreen);
  await submitSale('Refrigerator', '₱11,690');
  await waitFor(() => expect(navigations).toMatchObject([{ name: 'Sale' }]));
  expect(server.getRequests('post', '/checkout/sales')).toMatchObject([
    { body: { itemName: 'Refrigerator', price: '11690.00' } },
  ]);
});

test('explains each invalid field', async () => {
  await renderScreen(NewSaleScreen);
  await submitSale('  ', '0');
  expect(await screen.findByText("Enter the item's name.")).toBeOnTheScreen();
  expect(screen.getByText('Enter an amount above ₱0.')).toBeOnTheScreen();
});

test('keeps the form when no deal covers the price', async () => {
  const code = 'sale_price_uncovered';
  const server = createTestServer().on('post', '/checkout/sales', () => {
    throw new Refusal(code, 422, { fieldErrors: [{ field: 'price', code }] });
  });
  await renderScreen(NewSaleScreen, { server });
  await submitSale('Kettle', '499');
  await screen.findByText('No deal at your store covers this price.');
  expect(screen.getByDisplayValue('Kettle')).toBeOnTheScreen();
});
