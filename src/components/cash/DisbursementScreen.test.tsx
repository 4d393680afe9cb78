import { act, screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createWithdrawal } from '../../../test/server/fixtures/payments';
import type { Schemas } from '../../types';
import { DisbursementScreen } from './DisbursementScreen';

function renderDisbursement(disbursement: Schemas['Disbursement']) {
  const server = createTestServer().on(
    'get',
    '/loans/{id}/disbursement',
    () => disbursement
  );
  return renderScreen(DisbursementScreen, {
    server,
    params: { loanId: 'loan-1' },
  });
}

test('turns from sending to sent live', async () => {
  const { server } = await renderDisbursement(createWithdrawal('sending'));
  await screen.findByText('Sending to GCash •••• 4567');
  server.on('get', '/loans/{id}/disbursement', () => createWithdrawal('sent'));
  await act(() => server.emit('account'));
  expect(await screen.findByText('Your cash is sent')).toBeOnTheScreen();
});

test('says that a large amount takes until the next banking day', async () => {
  await renderDisbursement({
    ...createWithdrawal('sending'),
    isInstant: false,
  });
  expect(await screen.findByText('By the next banking day')).toBeOnTheScreen();
});

test('offers another try after a failure', async () => {
  const { navigations } = await renderDisbursement(createWithdrawal('failed'));
  await userEvent.press(await screen.findByText('Try again'));
  expect(navigations).toMatchObject([{ name: 'CashLoan' }]);
});
