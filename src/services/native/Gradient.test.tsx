import { render } from '@testing-library/react-native';
import LinearGradient from 'react-native-linear-gradient';
import { Gradient } from './Gradient';

jest.mock('react-native-linear-gradient', () => jest.fn(() => null));

test('runs from the top left to the bottom right', async () => {
  await render(<Gradient colors={['#3566cc', '#172a5e']} />);

  expect(jest.mocked(LinearGradient).mock.lastCall?.[0]).toMatchObject({
    colors: ['#3566cc', '#172a5e'],
    start: { x: 0, y: 0 },
    end: { x: 1, y: 1 },
  });
});
