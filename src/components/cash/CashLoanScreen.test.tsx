import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createAccount } from '../../../test/server/fixtures/loans';
import type { Schemas } from '../../types';
import { CashLoanScreen } from './CashLoanScreen';

const AMOUNT_LABEL = 'How much do you need?';

function renderCashLoan(overrides?: Partial<Schemas['Account']>) {
  const server = createTestServer().on('get', '/account', () =>
    createAccount({ availableCredit: '2000.00', ...overrides })
  );
  return renderScreen(CashLoanScreen, { server });
}

async function enterAmount(text: string) {
  await userEvent.paste(await screen.findByLabelText(AMOUNT_LABEL), text);
}

async function stepSlider(actionName: string) {
  await fireEvent(
    await screen.findByLabelText('Loan amount'),
    'accessibilityAction',
    { nativeEvent: { actionName } }
  );
}

test('moves the amount with the slider', async () => {
  await renderCashLoan();
  await stepSlider('decrement');
  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('₱1,500');
});

test('stops the slider at the available limit', async () => {
  await renderCashLoan();
  await stepSlider('increment');
  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('₱2,000');
});

test('opens the figures of an amount over the limit', async () => {
  const { navigations } = await renderCashLoan();
  await enterAmount('3,000');
  expect(screen.getByText(/Exceeds available limit/)).toBeOnTheScreen();
  await userEvent.press(screen.getByText('See my plan'));
  expect(navigations).toMatchObject([
    {
      name: 'Quote',
      params: {
        product: 'cash',
        principal: '3000.00',
        payoutAccountId: 'payout-1',
      },
    },
  ]);
});

test("shows the server's minimum beside the field", async () => {
  const { server } = await renderCashLoan();
  await screen.findByText('You receive');
  server.refuse('post', '/quotes/preview', 'amount_below_minimum');
  await enterAmount('500');
  expect(await screen.findByText(/smallest loan is ₱1,000/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See my plan' })).toBeDisabled();
});

test('names the cause of a malformed amount', async () => {
  await renderCashLoan();
  await enterAmount('15,00');
  expect(await screen.findByText(/Check the comma/)).toBeOnTheScreen();
});

test('is disabled with the reason while overdue', async () => {
  await renderCashLoan({ borrowingBlock: { code: 'borrowing_overdue' } });
  expect(await screen.findByText(/overdue/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See my plan' })).toBeDisabled();
});
