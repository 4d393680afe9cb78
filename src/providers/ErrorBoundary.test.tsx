import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../test/render';
import { Text } from '../components/common';

test('shows a recovery screen after a render error, and retries', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const getText = jest.fn<string, []>(() => {
    throw new Error('Render failed');
  });
  await renderScreen(() => <Text>{getText()}</Text>);
  await screen.findByText('This screen stopped working');

  getText.mockReturnValue('Recovered');
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Recovered')).toBeVisible();
  consoleError.mockRestore();
});
