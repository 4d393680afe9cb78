import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { useTheme } from '../../../theme';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';
import type { Option } from './Select';

interface ChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

interface ChipRowProps<Value extends string> extends ChoiceProps<Value> {
  /** `scroll` runs to the screen's edges; `wrap` fills each line; `center` wraps too. */
  layout?: 'scroll' | 'wrap' | 'center';
}

export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipRowProps<Value>) {
  const { colors, radii, sizes, spacing } = useTheme();
  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={8}
      isWrapping={layout !== 'scroll'}
      justify={layout === 'center' ? 'center' : 'flex-start'}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={{
              justifyContent: 'center',
              minHeight: sizes.touchTarget,
              minWidth: sizes.touchTarget,
              maxWidth: layout === 'scroll' ? undefined : '100%',
              flexGrow: layout === 'wrap' ? 1 : 0,
              paddingHorizontal: layout === 'wrap' ? 8 : 14,
              borderWidth: 1,
              borderRadius: radii.control,
              borderColor: isSelected ? colors.accent : colors.border,
              backgroundColor: isSelected ? colors.accent : colors.surface,
            }}
          >
            <Text
              variant="label"
              align="center"
              color={isSelected ? 'onAccent' : 'text'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );

  return layout === 'scroll' ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen }}
      contentContainerStyle={{ paddingHorizontal: spacing.screen }}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { isLargeText } = useTheme();
  return (
    <SegmentTrack role="tablist" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              { padding: 4 },
              isLargeText ? { flexGrow: 1, maxWidth: '100%' } : { flex: 1 },
            ]}
          >
            <Segment $isSelected={isSelected}>
              <Text
                variant="label"
                align="center"
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </Segment>
          </Touchable>
        );
      })}
    </SegmentTrack>
  );
}

const SegmentTrack = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  border-radius: ${({ theme }) => theme.radii.control}px;
  background-color: ${({ theme }) => theme.colors[theme.isDark ? 'surface' : 'surfaceRaised']};
`;

const Segment = styled.View<{ $isSelected: boolean }>`
  flex-grow: 1;
  justify-content: center;
  min-height: 40px;
  padding: 4px 2px;
  border-radius: 9px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'surfaceSelected' : 'transparent']};
`;
