import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createLoan, LOAN_ID } from '../../../test/server/fixtures/loans';
import { CertificateScreen } from './CertificateScreen';

const PATH = '/loans/{id}/certificate';
const params = { loanId: LOAN_ID };

test("escapes users' text in the shared file", async () => {
  const server = createTestServer().on('get', PATH, () => ({
    borrowerName: 'Maria Santos',
    paidOffAt: '2027-04-14T17:00:00Z',
    loan: createLoan({ status: 'closed', itemName: '<b>TV</b>' }),
    lender: {
      corporateName: 'Test Lending Inc.',
      address: 'Makati',
      secRegistrationNumber: 'CS1',
      certificateOfAuthorityNumber: 'CA1',
      supportEmail: 'help@example.com',
    },
  }));
  const { services } = await renderScreen(CertificateScreen, {
    server,
    params,
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Share' }));

  const content = services.sharing.shareFile.mock.lastCall?.[0].content;
  expect(content).toContain('Test Lending Inc. certifies that Maria Santos');
  expect(content).toContain('&#60;b&#62;TV');
});

test('says why an unpaid loan has no certificate', async () => {
  const server = createTestServer().refuse('get', PATH, 'loan_not_paid_off');
  await renderScreen(CertificateScreen, { server, params });
  expect(await screen.findByText(/once this loan is fully paid/)).toBeVisible();
});
