import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../../theme';
import type { DatePickerProps } from '../types';

const DATE_FORMAT = 'YYYY-MM-DD';

// The pickers show the device's time zone, so both conversions are local.
function parseDate(value: string): Date {
  return moment(value, DATE_FORMAT).toDate();
}

function createPickerOptions(props: DatePickerProps) {
  return {
    mode: 'date' as const,
    value: parseDate(props.value),
    minimumDate: parseDate(props.minimumDate),
    maximumDate: parseDate(props.maximumDate),
    onValueChange: (_event: unknown, date: Date) =>
      props.onChange(moment(date).format(DATE_FORMAT)),
  };
}

/** The library's component reopens the dialog whenever a callback prop changes. */
function DialogPicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    const options = createPickerOptions(props);
    DateTimePickerAndroid.open({
      ...options,
      startOnYearSelection: true,
      onValueChange(event, date) {
        options.onValueChange(event, date);
        props.onClose();
      },
      onDismiss: props.onClose,
      onError: props.onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function InlinePicker(props: DatePickerProps) {
  const theme = useTheme();
  return (
    <DateTimePicker
      {...createPickerOptions(props)}
      display="spinner"
      textColor={theme.colors.text}
      accessibilityLabel={props.accessibilityLabel}
    />
  );
}

export function DatePicker(props: DatePickerProps) {
  if (!props.isVisible) {
    return null;
  }
  return Platform.OS === 'android' ? (
    <DialogPicker {...props} />
  ) : (
    <InlinePicker {...props} />
  );
}
