import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { enterPin, renderScreen } from '../../../test/render';
import { createTestServer } from '../../../test/server';
import { createTestServices } from '../../../test/services';
import { en } from '../../locales/en';
import { ChangePinScreen } from './ChangePinScreen';
import { ResetPinScreen } from './ResetPinScreen';

const OLD_PIN = '135790';
const NEW_PIN = '975310';

async function changePin() {
  await enterPin(OLD_PIN);
  await screen.findByText('Choose a 6-digit PIN');
  await enterPin(NEW_PIN + NEW_PIN);
}

async function resetPin() {
  await userEvent.press(
    await screen.findByRole('button', { name: 'Continue' })
  );
  await enterPin(NEW_PIN + NEW_PIN);
  await userEvent.paste(await screen.findByLabelText('6-digit code'), '481902');
  await userEvent.paste(screen.getByLabelText('ID number'), '1234');
  await userEvent.press(screen.getByRole('button', { name: 'Reset my PIN' }));
}

test('a change sends the current and the new PIN', async () => {
  const { server } = await renderScreen(ChangePinScreen);
  await changePin();
  await screen.findByText('PIN changed');
  expect(server.getRequests('post', '/profile/pin')).toMatchObject([
    { body: { pin: OLD_PIN, newPin: NEW_PIN } },
  ]);
});

test('a wrong current PIN is refused before a new one is chosen', async () => {
  await renderScreen(ChangePinScreen, {
    server: createTestServer().refuse(
      'post',
      '/profile/pin/check',
      'pin_incorrect'
    ),
  });
  await enterPin('000000');
  expect(await screen.findByText(en.errors.pin_incorrect)).toBeVisible();
});

test('the old biometric PIN is removed if the new one cannot be stored', async () => {
  const server = createTestServer();
  const services = createTestServices(server);
  services.biometrics.hasPin.mockResolvedValue(true);
  services.biometrics.storePin.mockRejectedValue(new Error('prompt cancelled'));
  await renderScreen(ChangePinScreen, { server, services });
  await changePin();
  await waitFor(() => expect(services.biometrics.removePin).toHaveBeenCalled());
});

test('a reset says when borrowing resumes', async () => {
  await renderScreen(ResetPinScreen);
  await resetPin();
  expect(await screen.findByText(/again on Jan 11, 9:00 AM/)).toBeVisible();
});

test('a wrong ID number keeps the code', async () => {
  const server = createTestServer().refuse(
    'post',
    '/profile/pin/reset',
    'id_number_incorrect',
    422,
    {
      fieldErrors: [{ field: 'idNumber', code: 'id_number_incorrect' }],
    }
  );
  await renderScreen(ResetPinScreen, { server });
  await resetPin();
  expect(await screen.findByText(en.errors.id_number_incorrect)).toBeVisible();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('481902');
});
