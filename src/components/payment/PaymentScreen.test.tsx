import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen, renderWithProviders } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createLoan } from '../../../test/server/fixtures/loans';
import {
  createBreakdown,
  createPendingPayment,
  createSucceededPayment,
} from '../../../test/server/fixtures/payments';
import { en } from '../../locales/en';
import { LoanPayments } from './components/LoanPayments';
import { PaymentScreen } from './PaymentScreen';

function renderPayment(
  payment = createPendingPayment(),
  server = createTestServer()
) {
  server.on('get', '/payments/{id}', () => payment);
  return renderScreen(PaymentScreen, {
    server,
    params: { paymentId: payment.id },
  });
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('copies the counter reference without its spaces', async () => {
  const { services } = await renderPayment();
  await screen.findByText('1234 5678 9012');
  await pressButton('Copy');
  expect(services.clipboard.copyText).toHaveBeenCalledWith('123456789012');
});

test('shows the expiry in Manila time', async () => {
  await renderPayment();
  expect(
    await screen.findByText('7-Eleven · pay by Jan 11, 9:00 AM')
  ).toBeOnTheScreen();
});

test("opens an e-wallet's link", async () => {
  const instruction = 'https://gateway.example/pay/1';
  const { services } = await renderPayment(
    createPendingPayment({
      methodName: 'GCash',
      methodGroup: 'ewallet',
      instruction,
    })
  );
  await pressButton('Open GCash');
  expect(services.links.openUrl).toHaveBeenCalledWith(instruction);
});

test('says that the instruction is on its way', async () => {
  await renderPayment(createPendingPayment({ instruction: null }));
  expect(await screen.findByText('Connecting to 7-Eleven')).toBeOnTheScreen();
});

test('turns into a numbered receipt on a live event', async () => {
  const { server } = await renderPayment();
  await screen.findByText(en.payment.pending.status);
  server.on('get', '/payments/{id}', () => createSucceededPayment());
  await act(() => server.emit('account'));
  expect(await screen.findByText('00000042')).toBeOnTheScreen();
});

test('"I already paid" shows the receipt when the gateway confirms', async () => {
  await renderPayment(
    undefined,
    createTestServer().on('post', '/payments/{id}/refresh', () =>
      createSucceededPayment()
    )
  );
  await pressButton('I already paid');
  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});

test('"I already paid" says not to pay again when nothing has arrived', async () => {
  await renderPayment();
  await pressButton('I already paid');
  expect(
    await screen.findByText(en.payment.alreadyPaid.notReceived)
  ).toBeOnTheScreen();
});

test('"I already paid" gives the cause when the check fails', async () => {
  await renderPayment(
    undefined,
    createTestServer().refuse(
      'post',
      '/payments/{id}/refresh',
      'payment_check_failed'
    )
  );
  await pressButton('I already paid');
  expect(
    await screen.findByText(en.errors.payment_check_failed)
  ).toBeOnTheScreen();
});

test('an expired payment says not to pay again', async () => {
  await renderPayment(
    createPendingPayment({ status: 'failed', failureReason: 'expired' })
  );
  expect(
    await screen.findByText(en.payment.failure.expired.title)
  ).toBeOnTheScreen();
  expect(screen.getByText(en.payment.failure.adviceTitle)).toBeOnTheScreen();
});

test('explains an amount that differs from the request', async () => {
  await renderPayment(createSucceededPayment({ amountPaid: '900.00' }));
  expect(await screen.findByText(/was started for ₱974.00/)).toBeOnTheScreen();
});

test('offers the certificate after the payment that closed the loan', async () => {
  const { navigations } = await renderPayment(
    createSucceededPayment({
      breakdown: createBreakdown({ isLoanClosed: true }),
    })
  );
  await pressButton('View certificate');
  expect(navigations).toMatchObject([
    { name: 'Certificate', params: { loanId: 'loan-1' } },
  ]);
});

test('a receipt opens its loan', async () => {
  const { navigations } = await renderPayment(createSucceededPayment());
  await pressButton(/See my loan/);
  expect(navigations).toMatchObject([
    { name: 'Loan', params: { loanId: 'loan-1' } },
  ]);
});

test("escapes the item's name in the shared receipt", async () => {
  const itemName = '<b>TV</b>';
  const server = createTestServer().on('get', '/loans/{id}', () =>
    createLoan({ itemName })
  );
  const { services } = await renderPayment(createSucceededPayment(), server);
  await screen.findByText(itemName);
  await pressButton('Share receipt');
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const [file] = jest.mocked(services.sharing.shareFile).mock.lastCall ?? [];
  expect(file?.content).toContain('&#60;b&#62;TV');
});

test('attaches the payment to the chat', async () => {
  const { navigations } = await renderPayment();
  await pressButton(en.payment.askInChat);
  expect(navigations).toMatchObject([
    {
      params: {
        screen: 'Chat',
        params: { attachment: { kind: 'payment', id: 'payment-1' } },
      },
    },
  ]);
});

test("a loan's payments load one page per press", async () => {
  const server = createTestServer().on('get', '/payments', ({ query }) =>
    query.cursor
      ? { items: [createSucceededPayment()], nextCursor: null }
      : {
          items: [createPendingPayment({ id: 'payment-2' })],
          nextCursor: 'payment-2',
        }
  );
  await renderWithProviders(<LoanPayments loanId="loan-1" />, { server });
  await pressButton('Show more');
  expect(await screen.findByText('Paid Jan 10, 2027')).toBeOnTheScreen();
});
