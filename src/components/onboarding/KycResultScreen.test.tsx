import { act, screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createUser } from '../../../test/server/fixtures/auth';
import { createKycResult } from '../../../test/server/fixtures/identity';
import { en } from '../../locales/en';
import type { Schemas } from '../../types';
import { KycResultScreen } from './KycResultScreen';

function renderResult(overrides: Partial<Schemas['KycResult']>) {
  const result = createKycResult({ creditLimit: null, ...overrides });
  return renderScreen(KycResultScreen, {
    server: createTestServer().on('get', '/kyc', () => result),
    user: createUser({ kycStatus: result.status }),
  });
}

test('shows the approved limit', async () => {
  await renderResult({ creditLimit: '45000.00' });
  expect(await screen.findByText('₱45,000.00')).toBeVisible();
});

test('says why an application is under review', async () => {
  await renderResult({ status: 'review', reasons: ['duplicate_id'] });
  expect(
    await screen.findByText(en.onboarding.reasons.duplicate_id)
  ).toBeVisible();
});

test("shows an agent's rejection as it arrives", async () => {
  const { server } = await renderResult({ status: 'review' });
  await screen.findByText('Under review');

  server.on('get', '/kyc', () =>
    createKycResult({
      status: 'rejected',
      creditLimit: null,
      rejectionNote: 'Blurred ID',
    })
  );
  await act(() => server.emit('account'));

  expect(await screen.findByText('Blurred ID')).toBeVisible();
});

test('lets a refused applicant apply again', async () => {
  const { navigations } = await renderResult({
    status: 'rejected',
    reasons: ['under_age'],
  });
  await userEvent.press(
    await screen.findByRole('button', { name: 'Correct and apply again' })
  );
  expect(navigations).toMatchObject([{ name: 'Onboarding' }]);
});
