import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/render';
import { CopyField } from './CopyField';

test('copies value, not displayValue, and confirms it', async () => {
  const { services } = await renderWithProviders(
    <CopyField label="Reference" value="12345678" displayValue="1234 5678" />
  );
  const copyText = jest.spyOn(services.clipboard, 'copyText');

  await userEvent.press(await screen.findByRole('button', { name: 'Copy' }));

  expect(copyText).toHaveBeenCalledWith('12345678');
  expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();
});
