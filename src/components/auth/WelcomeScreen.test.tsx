import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { TEST_PHONE } from '../../../test/server/fixtures/auth';
import { en } from '../../locales/en';
import { fil } from '../../locales/fil';
import { WelcomeScreen } from './WelcomeScreen';

function renderWelcome(server = createTestServer()) {
  return renderScreen(WelcomeScreen, { server, user: null });
}

async function submitPhone(phone: string) {
  await userEvent.paste(await screen.findByLabelText('Mobile number'), phone);
  await userEvent.press(screen.getByRole('button', { name: 'Send my code' }));
}

test('opens code entry with the number that the server normalised', async () => {
  const { navigations, server } = await renderWelcome();

  await submitPhone('(0917) 123-4567');

  await waitFor(() =>
    expect(navigations).toMatchObject([
      { name: 'Code', params: { phone: TEST_PHONE } },
    ])
  );
  expect(server.getRequests('post', '/auth/code')).toMatchObject([
    { body: { phone: '(0917) 123-4567' } },
  ]);
});

test('asks for a number instead of sending an empty one', async () => {
  const { server } = await renderWelcome();

  await submitPhone('');

  expect(await screen.findByText('Enter your mobile number.')).toBeVisible();
  expect(server.getRequests('post', '/auth/code')).toHaveLength(0);
});

test('keeps a refused number and shows the reason', async () => {
  await renderWelcome(
    createTestServer().refuse('post', '/auth/code', 'phone_invalid', 422, {
      fieldErrors: [{ field: 'phone', code: 'phone_invalid' }],
    })
  );

  await submitPhone('0281234567');

  expect(await screen.findByText(en.errors.phone_invalid)).toBeVisible();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
    '0281234567'
  );
});

test('disables sending while offline', async () => {
  const { services } = await renderWelcome();

  await act(() => services.network.setConnected(false));

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send my code' })).toBeDisabled();
});

test('switches to Filipino and stores the choice', async () => {
  const { services } = await renderWelcome();

  await userEvent.press(
    await screen.findByRole('button', { name: 'Filipino' })
  );

  expect(await screen.findByText('Ipadala ang code ko')).toBeVisible();
  expect(await services.storage.getItem('preferences.language')).toBe('fil');
});

test('translates a validation error after a language change', async () => {
  await renderWelcome();
  await submitPhone('');
  await screen.findByText(en.auth.welcome.phoneRequired);

  await userEvent.press(screen.getByRole('button', { name: 'Filipino' }));

  expect(await screen.findByText(fil.auth.welcome.phoneRequired)).toBeVisible();
});

test.each([
  ['field', [{ field: 'phone', code: 'phone_invalid' as const }]],
  ['form', []],
])(
  'translates a server %s error after a language change',
  async (_scope, fieldErrors) => {
    await renderWelcome(
      createTestServer().refuse('post', '/auth/code', 'phone_invalid', 422, {
        fieldErrors,
      })
    );
    await submitPhone('0281234567');
    await screen.findByText(en.errors.phone_invalid);

    await userEvent.press(screen.getByRole('button', { name: 'Filipino' }));

    expect(await screen.findByText(fil.errors.phone_invalid)).toBeVisible();
  }
);

test('opens the privacy notice before sign-in', async () => {
  const { navigations } = await renderWelcome();

  await userEvent.press(
    await screen.findByRole('link', { name: 'Privacy Notice' })
  );

  expect(navigations).toMatchObject([
    { name: 'Legal', params: { document: 'privacy' } },
  ]);
});

test('hides the prefix of a number that has a country code', async () => {
  await renderWelcome();
  await userEvent.paste(
    await screen.findByLabelText('Mobile number'),
    '+639175550142'
  );
  expect(screen.queryByText('+63')).toBeNull();
});
