import { useState } from 'react';
import { TextInput } from 'react-native';
import { textVariants, useTheme } from '../../../theme';
import { FieldError, getInputStyle, Row, Stack, Text } from '../../common';

interface AmountInputProps {
  label: string;
  /** Shown under the figure while there is no error. */
  hint: string;
  error: string | null;
  /** The text as typed, without the peso sign. */
  value: string;
  onChangeText: (text: string) => void;
}

/** A card's headline figure, which the user can type over. */
export function AmountInput({
  label,
  hint,
  error,
  value,
  onChangeText,
}: AmountInputProps) {
  const theme = useTheme();
  const { colors } = theme;
  const [isFocused, setIsFocused] = useState(false);
  const underlineColor = isFocused ? colors.accent : colors.track;
  return (
    <Stack gap={8} align="center">
      <Text variant="bodySmall" color="textSecondary" align="center">
        {label}
      </Text>
      <Row style={{ alignSelf: 'stretch' }}>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          inputMode="decimal"
          autoComplete="off"
          autoCorrect={false}
          selectTextOnFocus
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={textVariants.display.maxScale}
          cursorColor={colors.accent}
          // The sign is part of the text, so that it stays beside a centred figure.
          value={`₱${value}`}
          onChangeText={(text) => onChangeText(text.replaceAll('₱', ''))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{
            ...getInputStyle(theme, 'display'),
            paddingVertical: 4,
            textAlign: 'center',
            borderBottomWidth: 2,
            borderBottomColor: error ? colors.danger : underlineColor,
          }}
        />
      </Row>
      <FieldError message={error} />
      {!error && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
