import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { enterPin, renderScreen } from '../../test/render';
import { createTestServer, Refusal } from '../../test/server';
import { createTestServices } from '../../test/services';
import { Button, PinSheet, Text } from '../components/common';
import { ApiError } from '../services/api';
import { usePinConfirmation } from './usePinConfirmation';

const FINGERPRINT_LABEL = 'Confirm with your fingerprint';

async function openPinSheet(failure?: ApiError) {
  const onSuccess = jest.fn();
  const onConfirm = (pin: string) =>
    failure ? Promise.reject(failure) : Promise.resolve(`sent ${pin}`);
  function ConfirmationScreen() {
    const pin = usePinConfirmation({ onConfirm, onSuccess });
    return (
      <>
        <Text testID="screen-error">{pin.errorMessage}</Text>
        <Button label="Pay" onPress={pin.open} />
        <PinSheet {...pin.sheetProps} />
      </>
    );
  }
  const server = createTestServer();
  const services = createTestServices(server);
  services.biometrics.hasPin.mockResolvedValue(true);
  services.biometrics.readPin.mockResolvedValue('246801');
  const app = await renderScreen(ConfirmationScreen, { server, services });
  await userEvent.press(await screen.findByText('Pay'));
  return { ...app, onSuccess };
}

test('confirms with the typed PIN', async () => {
  const { onSuccess } = await openPinSheet();

  await enterPin('135790');

  await waitFor(() => expect(onSuccess).toHaveBeenCalledWith('sent 135790'));
});

test('confirms with the PIN behind the biometric prompt', async () => {
  const { onSuccess } = await openPinSheet();

  await userEvent.press(await screen.findByLabelText(FINGERPRINT_LABEL));

  await waitFor(() => expect(onSuccess).toHaveBeenCalledWith('sent 246801'));
});

test('says in the sheet when a locked PIN unlocks, in Manila time', async () => {
  const { problem } = new Refusal('pin_locked', 429, {
    retryAt: '2027-03-15T02:30:00Z',
  });
  await openPinSheet(new ApiError('pin_locked', 429, problem));

  await enterPin('135790');

  expect(await screen.findByText(/PIN is locked.*10:30 AM/)).toBeOnTheScreen();
  expect(screen.getByTestId('screen-error')).toBeEmptyElement();
});

test('hands any other failure to the screen', async () => {
  await openPinSheet(new ApiError('limit_exceeded', 422));

  await enterPin('135790');

  await waitFor(() =>
    expect(screen.getByTestId('screen-error')).toHaveTextContent(
      'Exceeds available limit'
    )
  );
});

test('forgets a biometric PIN that the server rejects', async () => {
  const { services } = await openPinSheet(new ApiError('pin_incorrect', 422));

  await userEvent.press(await screen.findByLabelText(FINGERPRINT_LABEL));

  await waitFor(() => expect(services.biometrics.removePin).toHaveBeenCalled());
});

test('opens the PIN reset from Forgot PIN', async () => {
  const { navigations } = await openPinSheet();

  await userEvent.press(await screen.findByText('Forgot PIN?'));

  expect(navigations).toMatchObject([{ name: 'ResetPin' }]);
});
