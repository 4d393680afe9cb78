import Delete from 'lucide-react-native/icons/delete';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import type { BiometryType } from '../../../services';
import { useTheme } from '../../../theme';
import { Icon } from '../artwork/Icon';
import { Touchable } from '../buttons/Touchable';
import { Spinner } from '../feedback/Spinner';
import { FieldError } from '../forms/Field';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';

export interface PinPadProps {
  /** Runs on the sixth digit. The pad then clears itself for another attempt. */
  onSubmit: (pin: string) => void;
  /** Shown until the next digit. */
  error?: string | null;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** With `onBiometricPress`, adds the fingerprint or face key. */
  biometryType?: BiometryType | null;
  onBiometricPress?: () => void;
}

interface PinKeyProps {
  label: string;
  isDisabled: boolean;
  onPress: () => void;
  icon?: ReactNode;
}

export const PIN_LENGTH = 6;
const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function PinPad({
  onSubmit,
  error,
  isBusy = false,
  isDisabled = false,
  biometryType,
  onBiometricPress,
}: PinPadProps) {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  const isLocked = isBusy || isDisabled;

  const handleDigit = (digit: string) => {
    const nextDigits = digits + digit;
    const isComplete = nextDigits.length === PIN_LENGTH;
    setDigits(isComplete ? '' : nextDigits);
    if (isComplete) {
      onSubmit(nextDigits);
    }
  };

  const renderDigitKey = (digit: string) => (
    <PinKey
      key={digit}
      label={digit}
      isDisabled={isLocked}
      onPress={() => handleDigit(digit)}
    />
  );

  return (
    <Stack gap={8} style={{ alignSelf: 'stretch' }}>
      <Stack
        align="center"
        justify="center"
        gap={10}
        style={{ minHeight: 40, marginBottom: 4 }}
      >
        {isBusy ? (
          <Spinner />
        ) : (
          <Row
            accessible
            role="img"
            aria-label={t('common.pin.progress', {
              entered: digits.length,
              total: PIN_LENGTH,
            })}
            aria-live="polite"
            gap={16}
          >
            {Array.from({ length: PIN_LENGTH }, (_, index) => (
              <Dot key={index} $isFilled={index < digits.length} />
            ))}
          </Row>
        )}
        <FieldError message={digits === '' && !isBusy ? error : null} />
      </Stack>
      {DIGIT_ROWS.map((row) => (
        <Row key={row[0]} gap={8}>
          {row.map(renderDigitKey)}
        </Row>
      ))}
      <Row gap={8}>
        {biometryType && onBiometricPress ? (
          <PinKey
            label={t(`common.pin.${biometryType}`)}
            isDisabled={isLocked}
            onPress={onBiometricPress}
            icon={
              <Icon
                icon={biometryType === 'face' ? ScanFace : Fingerprint}
                size={28}
                color="accent"
              />
            }
          />
        ) : (
          <View style={{ flex: 1 }} />
        )}
        {renderDigitKey('0')}
        <PinKey
          label={t('common.pin.delete')}
          isDisabled={isLocked}
          onPress={() => setDigits(digits.slice(0, -1))}
          icon={<Icon icon={Delete} size={26} />}
        />
      </Row>
    </Stack>
  );
}

function PinKey({ label, isDisabled, onPress, icon }: PinKeyProps) {
  const { colors, radii } = useTheme();
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        height: 58,
        borderRadius: radii.control,
        backgroundColor: icon ? colors.transparent : colors.surfaceRaised,
        opacity: isDisabled ? 0.5 : 1,
      }}
    >
      {icon ?? (
        <Text variant="title" weight="medium">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const Dot = styled.View<{ $isFilled: boolean }>`
  width: 14px;
  height: 14px;
  border-radius: 7px;
  border-width: 1.5px;
  border-color: ${({ theme, $isFilled }) => theme.colors[$isFilled ? 'accent' : 'outline']};
  background-color: ${({ theme, $isFilled }) => theme.colors[$isFilled ? 'accent' : 'transparent']};
`;
