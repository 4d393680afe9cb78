import { screen, userEvent } from '@testing-library/react-native';
import { enterPin, renderWithProviders } from '../../../../test/render';
import { PinPad, type PinPadProps } from './PinPad';

async function renderPinPad(props: Partial<PinPadProps> = {}) {
  const onSubmit = jest.fn();
  await renderWithProviders(<PinPad onSubmit={onSubmit} {...props} />);
  return onSubmit;
}

test('submits once, on the sixth digit', async () => {
  const onSubmit = await renderPinPad();

  await enterPin('0481927');

  expect(onSubmit.mock.calls).toEqual([['048192']]);
});

test('deletes the last digit', async () => {
  const onSubmit = await renderPinPad();

  await enterPin('04819');
  await userEvent.press(
    screen.getByRole('button', { name: 'Delete last digit' })
  );
  await enterPin('55');

  expect(onSubmit).toHaveBeenCalledWith('048155');
});

test('ignores digits while busy', async () => {
  const onSubmit = await renderPinPad({ isBusy: true });

  await enterPin('048192');

  expect(onSubmit).not.toHaveBeenCalled();
});

test('hides the error when a new attempt starts', async () => {
  await renderPinPad({ error: 'Wrong PIN.' });
  const error = await screen.findByText('Wrong PIN.');

  await enterPin('1');

  expect(error).not.toBeOnTheScreen();
});

test('offers the biometric key for the given biometryType', async () => {
  const onBiometricPress = jest.fn();
  await renderPinPad({ biometryType: 'face', onBiometricPress });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Confirm with your face' })
  );

  expect(onBiometricPress).toHaveBeenCalled();
});
