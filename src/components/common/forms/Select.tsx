import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../../theme';
import { Icon } from '../artwork/Icon';
import { Row, Stack } from '../layout/Stack';
import { getTextStyle, Text } from '../text/Text';
import { Field, getControlStyle, type FieldProps } from './Field';
import { SearchField } from './SearchField';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface SelectProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | '' | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  /** Defaults to true for more than 8 options. */
  isSearchable?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function Select<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  isSearchable = options.length > 8,
  isDisabled = false,
  testID,
  ...fieldProps
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  // The library writes an `_index` property into each item that it renders.
  const items = useMemo(
    () => options.map((option) => ({ ...option })),
    [options]
  );
  const { label, error } = fieldProps;
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const placeholderText = placeholder ?? t('common.choose');
  const textStyle = getTextStyle(theme, 'body');

  return (
    <Field {...fieldProps}>
      <Dropdown
        testID={testID}
        accessibilityLabel={`${label}, ${selectedLabel ?? placeholderText}`}
        data={items}
        labelField="label"
        valueField="value"
        value={value}
        placeholder={placeholderText}
        disable={isDisabled}
        onChange={(option: Option<Value>) => onChange(option.value)}
        onChangeText={setQuery}
        onFocus={() => Keyboard.dismiss()}
        mode="modal"
        search={isSearchable}
        autoScroll={false}
        activeColor={theme.tones.accent.background}
        backgroundColor={theme.colors.scrim}
        style={[
          getControlStyle(theme, { hasError: !!error }),
          {
            flexDirection: 'column',
            alignItems: 'stretch',
            paddingHorizontal: 0,
          },
          isDisabled && { backgroundColor: theme.colors.transparent },
        ]}
        placeholderStyle={[
          textStyle,
          TRIGGER_PADDING,
          { color: theme.colors.textSecondary },
        ]}
        selectedTextStyle={[textStyle, TRIGGER_PADDING]}
        containerStyle={[
          {
            maxHeight: height * 0.7,
            overflow: 'hidden',
            borderWidth: 0,
            borderRadius: theme.radii.hero,
            backgroundColor: theme.colors.sheet,
          },
          // Anchored to the top, so that the matches stay above the keyboard.
          isSearchable && { position: 'absolute', top: insets.top + 24 },
        ]}
        flatListProps={{
          accessibilityLabel: undefined,
          initialNumToRender: 16,
          keyboardDismissMode: 'on-drag',
          ListEmptyComponent: (
            <Stack padding={20}>
              <Text color="textSecondary" align="center">
                {t('common.noMatches')}
              </Text>
            </Stack>
          ),
        }}
        renderRightIcon={() => (
          <Stack style={{ paddingRight: 16 }}>
            <Icon icon={ChevronDown} color="textSecondary" />
          </Stack>
        )}
        renderInputSearch={(search) => (
          <Stack padding={16}>
            <Text role="heading" variant="heading">
              {label}
            </Text>
            <SearchField
              label={t('common.search')}
              value={query}
              onChangeText={search}
            />
          </Stack>
        )}
        renderItem={(option: Option<Value>, isSelected) => (
          <Row padding={16} justify="space-between">
            <Text weight={isSelected ? 'semibold' : 'regular'}>
              {option.label}
            </Text>
            {isSelected && <Icon icon={Check} color="accent" />}
          </Row>
        )}
      />
    </Field>
  );
}

// The padding is on the text so that the whole frame takes the press.
const TRIGGER_PADDING = { paddingHorizontal: 16, paddingVertical: 15 };
