import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { textVariants, useTheme } from '../../../theme';
import { getControlStyle, getInputStyle } from '../../common';

interface MessageInputProps {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** Only a browser reports the modifiers. */
interface KeyPress {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
}

const MAX_HEIGHT = 132;

export function MessageInput({ onSubmit, ...inputProps }: MessageInputProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  // In a browser, Enter sends and Shift+Enter starts a new line.
  const handleKeyPress: TextInputProps['onKeyPress'] = (event) => {
    const { key, shiftKey, isComposing }: KeyPress = event.nativeEvent;
    const isSubmitKey = key === 'Enter' && !shiftKey && !isComposing;
    if (Platform.OS === 'web' && isSubmitKey) {
      event.preventDefault();
      onSubmit();
    }
  };

  return (
    <View
      style={[
        getControlStyle(theme, { isFocused }),
        { flex: 1, minHeight: theme.sizes.touchTarget, borderRadius: 22 },
      ]}
    >
      <TextInput
        {...inputProps}
        multiline
        accessibilityLabel={t('chat.message')}
        placeholder={t('chat.message')}
        placeholderTextColor={theme.colors.textSecondary}
        cursorColor={theme.colors.accent}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={textVariants.body.maxScale}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onKeyPress={handleKeyPress}
        style={[
          getInputStyle(theme, 'body'),
          { maxHeight: MAX_HEIGHT, paddingVertical: 11 },
        ]}
      />
    </View>
  );
}
