import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/render';
import { Button, type ButtonProps } from './Button';

async function pressButton(props: Partial<ButtonProps>) {
  const onPress = jest.fn();
  await renderWithProviders(
    <Button label="Accept" onPress={onPress} {...props} />
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Accept' }));
  return onPress;
}

test('calls onPress with no event argument', async () => {
  expect((await pressButton({})).mock.calls).toEqual([[]]);
});

test('ignores a press while loading', async () => {
  expect(await pressButton({ isLoading: true })).not.toHaveBeenCalled();
});

test('shows disabledReason and ignores a press', async () => {
  const onPress = await pressButton({
    disabledReason: 'Exceeds available limit',
  });

  expect(screen.getByText('Exceeds available limit')).toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();
});
