import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createDisclosure } from '../../../test/server/fixtures/origination';
import { DisclosureScreen } from './DisclosureScreen';

const params = { loanId: 'loan-1' };

test('shows the finance charge and interest on the balance', async () => {
  await renderScreen(DisclosureScreen, { params });
  expect(await screen.findByText('₱6,830.00')).toBeOnTheScreen();
  expect(screen.getByText(/Interest ₱2,006.00/)).toBeOnTheScreen();
});

test("shares the statement with the borrower's text escaped", async () => {
  const server = createTestServer().on('get', '/loans/{id}/disclosure', () =>
    createDisclosure({ itemName: '<b>TV</b>' })
  );
  const { services } = await renderScreen(DisclosureScreen, { server, params });
  await userEvent.press(await screen.findByText('Save or share'));
  const [file] = jest.mocked(services.sharing.shareFile).mock.lastCall ?? [];
  expect(file?.content).toContain('&#60;b&#62;TV');
});

test('has nothing to share when the statement fails to load', async () => {
  const server = createTestServer().refuse(
    'get',
    '/loans/{id}/disclosure',
    'not_found',
    404
  );
  await renderScreen(DisclosureScreen, { server, params });
  await screen.findByText('Retry');
  expect(screen.queryByText('Save or share')).toBeNull();
});
