import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { createTheme } from '../../theme';
import type { DatePickerProps } from '../types';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const changeEvent = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const onChange = jest.fn();
const onClose = jest.fn();

function createPicker(props: Partial<DatePickerProps> = {}) {
  return (
    <ThemeProvider theme={createTheme('dark')}>
      <DatePicker
        isVisible
        value="1995-06-15"
        minimumDate="1920-01-01"
        maximumDate="2027-01-10"
        accessibilityLabel="Birth date"
        onChange={onChange}
        onClose={onClose}
        {...props}
      />
    </ThemeProvider>
  );
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('opens no dialog while hidden', async () => {
    await render(createPicker({ isVisible: false }));

    expect(openDialog).not.toHaveBeenCalled();
  });

  test('opens on the given day in the local time zone', async () => {
    await render(createPicker());

    expect(openDialog.mock.lastCall?.[0].value).toEqual(new Date(1995, 5, 15));
  });

  test('does not reopen when a callback prop changes', async () => {
    const { rerender } = await render(createPicker());

    await rerender(createPicker({ onChange: jest.fn() }));

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('reports the chosen day and closes', async () => {
    await render(createPicker());

    const options = openDialog.mock.lastCall?.[0];
    options?.onValueChange?.(changeEvent, new Date(2000, 1, 29, 23, 59));

    expect(onChange).toHaveBeenCalledWith('2000-02-29');
    expect(onClose).toHaveBeenCalled();
  });

  test('closes without a change when cancelled', async () => {
    await render(createPicker());

    openDialog.mock.lastCall?.[0].onDismiss?.();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalled();
  });
});

test('on iOS, reports the chosen day and stays open', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await render(createPicker());

  const props = jest.mocked(DateTimePicker).mock.lastCall?.[0];
  props?.onValueChange?.(changeEvent, new Date(2000, 0, 1));

  expect(onChange).toHaveBeenCalledWith('2000-01-01');
  expect(onClose).not.toHaveBeenCalled();
});
