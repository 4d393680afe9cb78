import Config from 'react-native-config';
import { readConfig } from './config';

jest.mock('react-native-config', () => ({}));

test('removes a trailing slash from API_URL', () => {
  Config.API_URL = 'https://api.example.test/';

  expect(readConfig().apiUrl).toBe('https://api.example.test');
});

test.each([undefined, '', 'api.example.test'])('rejects API_URL=%p', (url) => {
  Config.API_URL = url;

  expect(readConfig).toThrow('API_URL must be an http(s) URL');
});
