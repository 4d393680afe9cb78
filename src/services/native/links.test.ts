import { Linking } from 'react-native';
import { links } from './links';

test('opens the URL', async () => {
  await links.openUrl('https://pay.example.test/1');

  expect(Linking.openURL).toHaveBeenCalledWith('https://pay.example.test/1');
});

test('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler'));

  await expect(links.openUrl('wallet://pay')).rejects.toThrow('no handler');
});
