import { useEffect } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { DatePickerProps, GradientProps, PlatformViews } from '../types';

function Gradient({ colors, style, children }: GradientProps) {
  const background = {
    backgroundImage: `linear-gradient(to bottom right, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[background, style]}>{children}</View>;
}

function DatePicker({
  isVisible,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps) {
  if (!isVisible) {
    return null;
  }
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => {
        // The input reports every partial date while a year is being typed.
        if (target.value !== '' && target.validity.valid) {
          onChange(target.value);
        }
      }}
      style={{
        padding: 14,
        border: 0,
        borderRadius: 12,
        font: '16px Inter-Regular',
      }}
    />
  );
}

function UnavailableCamera({ onError }: { onError(error: Error): void }) {
  useEffect(() => {
    onError(new Error('The camera is not supported in the browser build'));
  }, [onError]);
  return null;
}

export const views: PlatformViews = {
  Gradient,
  DatePicker,
  PhotoCamera: UnavailableCamera,
  QrScanner: UnavailableCamera,
};
