import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { TEST_PHONE, TEST_TOKEN } from '../../../test/server/fixtures/auth';
import { en } from '../../locales/en';
import { readSession } from '../../services/session/sessionStorage';
import { CodeScreen } from './CodeScreen';

function renderCode(
  server = createTestServer(),
  resendAt = Date.now() + 600_000
) {
  return renderScreen(CodeScreen, {
    server,
    user: null,
    params: { phone: TEST_PHONE, resendAt },
  });
}

async function enterCode(code: string) {
  await userEvent.paste(await screen.findByLabelText('6-digit code'), code);
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('signs in as soon as the sixth digit arrives', async () => {
  const { server, services } = await renderCode();

  await enterCode('123 456');

  await waitFor(async () =>
    expect(await readSession(services)).toMatchObject({ token: TEST_TOKEN })
  );
  expect(server.getRequests('post', '/auth/verify')).toMatchObject([
    { body: { phone: TEST_PHONE, code: '123456' } },
  ]);
});

test('empties the field and says why a code was refused', async () => {
  await renderCode(
    createTestServer().refuse('post', '/auth/verify', 'code_incorrect')
  );

  await enterCode('000000');

  expect(await screen.findByText(en.errors.code_incorrect)).toBeVisible();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('asks for the remaining digits instead of sending a short code', async () => {
  const { server } = await renderCode();

  await enterCode('123');
  await pressButton('Sign in');

  expect(screen.getByText('Enter all 6 digits.')).toBeVisible();
  expect(server.getRequests('post', '/auth/verify')).toHaveLength(0);
});

test('disables resending during the countdown', async () => {
  await renderCode();

  expect(
    await screen.findByRole('button', { name: /Send a new code in/ })
  ).toBeDisabled();
});

test('restarts the countdown after resending', async () => {
  const { server } = await renderCode(createTestServer(), Date.now());
  await screen.findByText('Send a new code');

  await pressButton('Send a new code');

  expect(await screen.findByText(/Send a new code in/)).toBeVisible();
  expect(server.getRequests('post', '/auth/code')).toHaveLength(1);
});
