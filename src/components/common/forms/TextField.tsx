import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import { useTheme, type TextVariant } from '../../../theme';
import { getMaxTextScale, Text } from '../text/Text';
import {
  Field,
  getControlStyle,
  getInputStyle,
  type FieldProps,
} from './Field';

interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hasError?: boolean;
  variant?: TextVariant;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

export interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'hasError' | 'leading'> {
  /** Fixed text before the input, such as "+63". */
  prefix?: string;
}

/** A framed input whose label only screen readers get. */
export function Input({
  label,
  hasError,
  variant = 'body',
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={getControlStyle(theme, { isFocused, hasError })}>
      {leading}
      <TextInput
        accessibilityLabel={label}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={getMaxTextScale(theme, variant)}
        placeholderTextColor={theme.colors.textSecondary}
        cursorColor={theme.colors.accent}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          getInputStyle(theme, variant),
          inputProps.multiline && { minHeight: 96, textAlignVertical: 'top' },
        ]}
      />
      {trailing}
    </View>
  );
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field label={label} error={error} hint={hint}>
      <Input
        accessibilityHint={error ?? hint}
        {...inputProps}
        label={label}
        hasError={!!error}
        leading={
          !!prefix && (
            <Text
              variant={inputProps.variant}
              color="textSecondary"
              style={{ flexShrink: 0 }}
            >
              {prefix}
            </Text>
          )
        }
      />
    </Field>
  );
}

/** Holds the text as typed. Read it with `parseAmount`. */
export function AmountField(props: Omit<TextFieldProps, 'prefix'>) {
  return (
    <TextField
      variant="title"
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      placeholder="0.00"
      {...props}
      prefix="₱"
    />
  );
}
