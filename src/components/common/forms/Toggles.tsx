import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../artwork/Icon';
import { Touchable } from '../buttons/Touchable';
import { Row, Stack } from '../layout/Stack';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { Text } from '../text/Text';
import { FieldError } from './Field';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string | null;
  /** Replaces the visible label with text that holds an InlineLink. */
  children?: ReactNode;
}

type ToggleRowProps = Omit<
  ListRowProps,
  'accessory' | 'role' | 'aria-checked' | 'onPress'
>;

interface SwitchRowProps extends ToggleRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

interface RadioRowProps extends ToggleRowProps {
  isSelected: boolean;
  onPress: () => void;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  error,
  children,
}: CheckboxProps) {
  return (
    <Stack gap={0}>
      <Row gap={0} style={{ marginLeft: -11 }}>
        <Touchable
          role="checkbox"
          accessibilityLabel={label}
          aria-checked={isChecked}
          onPress={() => onChange(!isChecked)}
          style={{
            flexDirection: 'row',
            alignItems: 'center',
            flexShrink: children ? 0 : 1,
          }}
        >
          <CheckboxBox $isChecked={isChecked}>
            {isChecked && (
              <Icon icon={Check} size={16} strokeWidth={3} color="onAccent" />
            )}
          </CheckboxBox>
          {!children && <Text variant="bodySmall">{label}</Text>}
        </Touchable>
        {/* Outside the control, because a link cannot nest in a checkbox. */}
        {children && <Text variant="bodySmall">{children}</Text>}
      </Row>
      <FieldError message={error} />
    </Stack>
  );
}

/** The whole row is the switch, so the target is far larger than the track. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <SwitchTrack
          $isOn={isOn}
          style={{ opacity: rowProps.isDisabled ? 0.5 : 1 }}
        >
          <SwitchThumb $isOn={isOn} />
        </SwitchTrack>
      }
    />
  );
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      accessory={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accent' : 'outline'}
          size={24}
        />
      }
    />
  );
}

const CheckboxBox = styled.View<{ $isChecked: boolean }>`
  align-items: center;
  justify-content: center;
  width: 22px;
  height: 22px;
  margin: 11px;
  border-width: 2px;
  border-radius: 6px;
  border-color: ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'accent' : 'outline']};
  background-color: ${({ theme, $isChecked }) => theme.colors[$isChecked ? 'accent' : 'transparent']};
`;

const SwitchTrack = styled.View<{ $isOn: boolean }>`
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  width: 50px;
  padding: 3px;
  border-radius: 15px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'accent' : 'outline']};
`;

const SwitchThumb = styled.View<{ $isOn: boolean }>`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'onAccent' : 'thumb']};
`;
