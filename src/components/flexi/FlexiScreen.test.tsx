import { act, screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import {
  createFlexiPreview,
  LOAN_ID,
} from '../../../test/server/fixtures/loans';
import { FlexiScreen } from './FlexiScreen';

const PREVIEW_PATH = '/loans/{id}/flexi';
const params = { loanId: LOAN_ID };

function findConfirmButton() {
  return screen.findByRole('button', { name: 'Confirm new plan' });
}

test('shows the old date, the new date and the fee of a move', async () => {
  await renderScreen(FlexiScreen, { params });
  expect(await screen.findByText('Mar 22, 2027')).toBeVisible();
  expect(screen.getByText('Was Mar 15')).toBeVisible();
  expect(screen.getByText('₱6.82')).toBeVisible();
});

test('confirms an extension with the previewed fee and version', async () => {
  const { server } = await renderScreen(FlexiScreen, { params });
  await userEvent.press(await screen.findByText('Lower payment'));
  await userEvent.press(await findConfirmButton());

  expect(await screen.findByText('Your new plan is set')).toBeVisible();
  expect(server.getRequests('post', '/flexi')).toMatchObject([
    {
      body: {
        ...params,
        kind: 'change_amount',
        termMonths: 4,
        expectedFee: '19.48',
        loanVersion: '974.00/1948.00',
      },
    },
  ]);
});

test('previews again when the loan has changed', async () => {
  const server = createTestServer().refuse(
    'post',
    '/flexi',
    'flexi_loan_changed',
    409
  );
  await renderScreen(FlexiScreen, { server, params });
  const confirm = await findConfirmButton();
  const options = createFlexiPreview().options.map((option) => ({
    ...option,
    fee: '3.32',
  }));
  server.on('get', PREVIEW_PATH, () => createFlexiPreview({ options }));
  await userEvent.press(confirm);

  expect(await screen.findByText(/Your loan changed/)).toBeVisible();
  expect(await screen.findByText('₱3.32')).toBeVisible();
});

test('says why and until when it is unavailable', async () => {
  const block = {
    code: 'flexi_used_recently',
    until: '2027-04-29T16:00:00Z',
  } as const;
  const server = createTestServer().on('get', PREVIEW_PATH, () =>
    createFlexiPreview({ block, options: [] })
  );
  await renderScreen(FlexiScreen, { server, params });
  expect(
    await screen.findByText(/once every 3 months.*Available from Apr 30, 2027/)
  ).toBeVisible();
});

test('explains a kind that the loan does not offer', async () => {
  const options = createFlexiPreview().options.slice(0, 1);
  const server = createTestServer().on('get', PREVIEW_PATH, () =>
    createFlexiPreview({ options })
  );
  await renderScreen(FlexiScreen, { server, params });
  await userEvent.press(await screen.findByText('Lower payment'));
  expect(screen.getByText('Not for this loan')).toBeVisible();
  expect(screen.queryByText('Confirm new plan')).toBeNull();
});

test('disables Confirm while offline', async () => {
  const { services } = await renderScreen(FlexiScreen, { params });
  await findConfirmButton();
  await act(() => services.network.setConnected(false));
  expect(await findConfirmButton()).toBeDisabled();
});
