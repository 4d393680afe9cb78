import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer, type TestServer } from '../../../test/server';
import { createLoan } from '../../../test/server/fixtures/loans';
import {
  createPendingPayment,
  createSucceededPayment,
  PAYMENT_METHODS,
} from '../../../test/server/fixtures/payments';
import { en } from '../../locales/en';
import type { Schemas } from '../../types';
import { PayScreen } from './PayScreen';

function serveLoan(
  overrides: Partial<Schemas['Loan']> = {},
  server = createTestServer()
) {
  const loan = createLoan({
    id: 'loan-1',
    businessDate: '2027-01-10',
    nextDueDate: '2027-02-10',
    amountDue: '974.00',
    ...overrides,
  });
  return server.on('get', '/loans/{id}', () => loan);
}

function serveBalance(server: TestServer, balance: string) {
  return server.on('get', '/wallet', () => ({
    balance,
    isAutoPayEnabled: false,
  }));
}

function renderPay(server = serveLoan(), isPayoff = false) {
  return renderScreen(PayScreen, {
    server,
    params: { loanId: 'loan-1', isPayoff },
  });
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function enterOtherAmount(text: string) {
  await userEvent.press(await screen.findByText('Other'));
  await userEvent.paste(screen.getByPlaceholderText('0.00'), text);
}

test('pays the amount due from the wallet and opens the receipt', async () => {
  const { server, navigations } = await renderPay();
  await pressControl('button', 'Pay ₱974.00');
  await waitFor(() =>
    expect(navigations).toEqual([
      {
        type: 'REPLACE',
        name: 'Payment',
        params: { paymentId: 'payment-1', isNew: true },
      },
    ])
  );
  expect(
    server.getRequests('post', '/payments').map(({ body }) => body)
  ).toEqual([{ loanId: 'loan-1', method: 'wallet', amount: '974.00' }]);
});

test('names the selected method beside the Pay button', async () => {
  await renderPay();
  expect(await screen.findByText('With Gaan wallet')).toBeOnTheScreen();
});

test('shows where the money goes and the cashback', async () => {
  await renderPay();
  expect(await screen.findByText('Due Feb 10, 2027')).toBeOnTheScreen();
  expect(
    screen.getByText('Pay by Feb 10 and get ₱9.74 back')
  ).toBeOnTheScreen();
});

test('shows the savings and the cooling-off date of a payoff', async () => {
  const payoff = {
    payoffAmount: '17310.00',
    payoffSavings: '19250.00',
    coolingOffLastDate: '2027-01-25',
  };
  await renderPay(serveLoan(payoff), true);
  expect(await screen.findByText('You save ₱19,250.00')).toBeOnTheScreen();
  expect(
    screen.getByText(/cooling-off price ends on Jan 25/)
  ).toBeOnTheScreen();
  expect(
    screen.getByText(en.payment.payoff.partSavesNothing)
  ).toBeOnTheScreen();
});

test('accepts an amount as people type it', async () => {
  await renderPay();
  await enterOtherAmount('PHP 1,500.5');
  expect(screen.getByRole('button', { name: 'Pay ₱1,500.50' })).toBeEnabled();
});

test('names the cause of an invalid amount and sends nothing', async () => {
  const { server } = await renderPay();
  await enterOtherAmount('974.005');
  await pressControl('button', 'Pay');
  expect(
    screen.getByText(en.common.amountErrors.tooManyDecimals)
  ).toBeOnTheScreen();
  expect(server.getRequests('post', '/payments')).toHaveLength(0);
});

test('disables Pay when the chosen wallet is short', async () => {
  await renderPay(serveBalance(serveLoan(), '900.00'));
  await pressControl('radio', /Gaan wallet/);
  expect(screen.getByText(/Your wallet is ₱74.00 short/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay ₱974.00' })).toBeDisabled();
});

test('selects the last used method when the wallet is short', async () => {
  const server = serveBalance(serveLoan(), '0.00').on(
    'get',
    '/payment-methods',
    () => ({
      items: PAYMENT_METHODS,
      lastUsed: 'maya',
    })
  );
  await renderPay(server);
  expect(await screen.findByRole('radio', { name: /Maya/ })).toBeChecked();
});

test('searches methods across groups', async () => {
  await renderPay();
  await pressControl('button', /E-wallet/);
  await userEvent.paste(
    await screen.findByPlaceholderText(en.payment.methods.search),
    '7/11'
  );
  expect(screen.getByText('₱50 to ₱50,000 · In minutes')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /GCash/ })).toBeNull();
});

test('offers QR Ph when a search finds no method', async () => {
  await renderPay();
  await pressControl('button', /E-wallet/);
  await userEvent.paste(
    await screen.findByPlaceholderText(en.payment.methods.search),
    'Cheque'
  );
  await pressControl('button', en.payment.methods.showQr);
  expect(screen.getByRole('radio', { name: /QR Ph/ })).toBeOnTheScreen();
});

test("disables Pay below the method's minimum", async () => {
  await renderPay(serveLoan({ amountDue: '20.00' }));
  await pressControl('button', /Over the counter/);
  expect(
    await screen.findByText('7-Eleven takes at least ₱50.')
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay ₱20.00' })).toBeDisabled();
});

test('lists a pending payment to the same loan', async () => {
  await renderPay(
    serveLoan().on('get', '/payments', () => ({
      items: [createPendingPayment()],
      nextCursor: null,
    }))
  );
  expect(
    await screen.findByText(en.payment.list.pendingTitle)
  ).toBeOnTheScreen();
});

test('retries an unconfirmed payment with its key, even after the loan changed', async () => {
  const { server, navigations } = await renderPay(
    serveLoan().refuse('post', '/payments', 'service_unavailable', 503)
  );
  await pressControl('button', 'Pay ₱974.00');
  await screen.findByText(en.payment.pay.outcomeUnknown);
  serveBalance(serveLoan({ amountDue: '976.00' }, server), '9.74').on(
    'post',
    '/payments',
    () => createSucceededPayment()
  );
  await act(() => server.emit('account'));
  await screen.findByText('₱9.74 · Instant');

  await pressControl('button', 'Pay ₱974.00');

  await waitFor(() => expect(navigations).toHaveLength(1));
  const keys = server
    .getRequests('post', '/payments')
    .map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([keys[0], keys[0]]);
});

test("shows the server's refusal and keeps the form", async () => {
  await renderPay(
    serveLoan().refuse('post', '/payments', 'wallet_insufficient')
  );
  await enterOtherAmount('500');
  await pressControl('button', 'Pay ₱500.00');
  expect(
    await screen.findByText(en.errors.wallet_insufficient)
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('500')).toBeOnTheScreen();
});

test('disables Pay while the server is unreachable', async () => {
  const { server } = await renderPay();
  await screen.findByText('Due Feb 10, 2027');
  server.isReachable = false;
  await act(() => server.emit('account'));
  await screen.findAllByText("You're offline");
  expect(screen.getByRole('button', { name: 'Pay ₱974.00' })).toBeDisabled();
});

test('offers no payment on a closed loan', async () => {
  await renderPay(
    serveLoan({ status: 'closed', nextDueDate: null, totalUnpaid: '0.00' })
  );
  expect(await screen.findByText(en.payment.pay.ended.title)).toBeOnTheScreen();
});

test('recovers from a failed load', async () => {
  const { server } = await renderPay(
    createTestServer().refuse('get', '/loans/{id}', 'internal_error', 500)
  );
  await screen.findByText(en.errors.internal_error);
  serveLoan({}, server);
  await pressControl('button', 'Retry');
  expect(
    await screen.findByRole('button', { name: 'Pay ₱974.00' })
  ).toBeEnabled();
});
