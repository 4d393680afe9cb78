import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../../services';
import { useTheme } from '../../../theme';
import { useDateFormatter } from '../../../utils';
import { Icon } from '../artwork/Icon';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import { Field, getControlStyle, type FieldProps } from './Field';

interface DateFieldProps extends FieldProps {
  /** Dates are `YYYY-MM-DD`. An empty `value` shows the placeholder. */
  value: string | null | undefined;
  minimumDate: string;
  maximumDate: string;
  /** Where the picker opens while `value` is empty. Defaults to `maximumDate`. */
  initialDate?: string;
  placeholder?: string;
  onChange: (value: string) => void;
}

export function DateField({
  value,
  minimumDate,
  maximumDate,
  initialDate = maximumDate,
  placeholder,
  onChange,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { DatePicker } = useServices().views;
  const { formatDate } = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldProps;
  const text = value
    ? formatDate(value)
    : (placeholder ?? t('common.chooseDate'));

  const handlePress = () => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };

  return (
    <Field {...fieldProps}>
      <Touchable
        accessibilityLabel={`${label}, ${text}`}
        aria-expanded={isOpen}
        onPress={handlePress}
        style={getControlStyle(theme, { isFocused: isOpen, hasError: !!error })}
      >
        <Text
          color={value ? 'text' : 'textSecondary'}
          style={{ flex: 1, paddingVertical: 12 }}
        >
          {text}
        </Text>
        <Icon icon={Calendar} color="textSecondary" />
      </Touchable>
      <DatePicker
        isVisible={isOpen}
        value={value || initialDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accessibilityLabel={label}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
