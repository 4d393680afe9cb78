import { useState, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { useTheme } from '../../../theme';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';
import { Field, getControlStyle, type FieldProps } from './Field';

interface CodeFieldProps
  extends
    FieldProps,
    Pick<
      TextInputProps,
      'autoFocus' | 'editable' | 'onSubmitEditing' | 'testID'
    > {
  value: string;
  /** Receives digits only, at most `length` of them. */
  onChangeText: (value: string) => void;
  length?: number;
  ref?: Ref<TextInputInstance>;
}

/** A box per digit, over one real input so that paste and SMS autofill work. */
export function CodeField({
  label,
  error,
  hint,
  value,
  onChangeText,
  length = 6,
  ...inputProps
}: CodeFieldProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);

  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <Row aria-hidden gap={8}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                getControlStyle(theme, {
                  isFocused: isFocused && index === activeIndex,
                  hasError: !!error,
                }),
                styles.box,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          {...inputProps}
          accessibilityLabel={label}
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          caretHidden
          value={value}
          onChangeText={(text) =>
            onChangeText(text.replace(/\D/g, '').slice(0, length))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            StyleSheet.absoluteFill,
            styles.input,
            { color: theme.colors.transparent },
          ]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 60,
    paddingHorizontal: 0,
  },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, fontSize: 16 },
});
