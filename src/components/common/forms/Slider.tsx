import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { SliderLabels, type SliderLabelsProps } from './SliderLabels';

interface SliderProps extends SliderLabelsProps {
  /** Whole numbers. For uneven stops, slide over an array's indexes. */
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** Read by screen readers, as in "Term" and "9 months". */
  label: string;
  valueText: string;
  isDisabled?: boolean;
}

const THUMB_SIZE = 26;

const STEP_COUNT_BY_INPUT: Record<string, number | undefined> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider({
  value,
  min,
  max,
  step = 1,
  onChange,
  label,
  valueText,
  isDisabled = false,
  ...labels
}: SliderProps) {
  const [width, setWidth] = useState(0);
  const isEnabled = !isDisabled && max > min;
  const clampValue = (candidate: number) =>
    Math.min(max, Math.max(min, candidate));
  const percent =
    max > min ? ((clampValue(value) - min) / (max - min)) * 100 : 100;

  const selectValue = (candidate: number) => {
    const snapped = min + Math.round((candidate - min) / step) * step;
    // `max` stays reachable when the range is not a multiple of `step`.
    const nextValue = candidate >= max ? max : clampValue(snapped);
    if (isEnabled && nextValue !== value) {
      onChange(nextValue);
    }
  };

  const handlePointer = ({ x }: { x: number }) => {
    if (width > THUMB_SIZE) {
      selectValue(
        min + ((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * (max - min)
      );
    }
  };

  const handleKeyDown: ViewProps['onKeyDown'] = (event) => {
    const stepCount = STEP_COUNT_BY_INPUT[event.nativeEvent.key];
    if (stepCount !== undefined) {
      event.preventDefault();
      selectValue(value + stepCount * step);
    }
  };

  // A vertical drag fails the pan, which leaves it to the scroll view.
  const pan = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onActivate: handlePointer,
    onUpdate: handlePointer,
  });
  const tap = useTapGesture({ enabled: isEnabled, onActivate: handlePointer });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <View style={{ alignSelf: 'stretch' }}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          aria-label={label}
          aria-disabled={!isEnabled}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={clampValue(value)}
          aria-valuetext={valueText}
          tabIndex={0}
          onAccessibilityAction={({ nativeEvent }) =>
            selectValue(
              value + (STEP_COUNT_BY_INPUT[nativeEvent.actionName] ?? 0) * step
            )
          }
          onKeyDown={handleKeyDown}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{
            height: 44,
            justifyContent: 'center',
            opacity: isEnabled ? 1 : 0.5,
          }}
        >
          <Track>
            <Fill style={{ width: `${percent}%` }} />
          </Track>
          <ThumbRange>
            <Thumb style={{ left: `${percent}%` }} />
          </ThumbRange>
        </View>
      </GestureDetector>
      <SliderLabels {...labels} />
    </View>
  );
}

const Track = styled.View`
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.track};
`;

const Fill = styled.View`
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

const ThumbRange = styled.View`
  position: absolute;
  top: 9px;
  left: 0;
  right: ${THUMB_SIZE}px;
`;

const Thumb = styled.View`
  width: ${THUMB_SIZE}px;
  height: ${THUMB_SIZE}px;
  border-radius: ${THUMB_SIZE / 2}px;
  background-color: ${({ theme }) => (theme.isDark ? theme.colors.thumb : theme.colors.accent)};
  box-shadow: 0 1px 4px ${({ theme }) => theme.colors.shadow};
`;
