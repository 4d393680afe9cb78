import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

test('copies the text unchanged', () => {
  clipboard.copyText('0012 3456');

  expect(Clipboard.setString).toHaveBeenCalledWith('0012 3456');
});
