import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import styled from 'styled-components/native';
import { useTheme, type Tone } from '../../../theme';
import { calculateRatio, type DecimalValue } from '../../../utils';
import { Row, Stack } from '../layout/Stack';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

interface ProgressRingProps extends ProgressBarProps {
  size?: number;
  children?: ReactNode;
}

interface SegmentedProgressProps {
  /** One tone per step; null leaves the step unfilled. */
  segments: readonly (Tone | null)[];
  label: string;
}

interface BreakdownBarProps {
  parts: readonly { amount: DecimalValue; tone: Tone }[];
  total: DecimalValue;
}

const RING_STROKE_WIDTH = 10;

function convertToPercent(ratio: number): number {
  return Math.round(Math.min(1, Math.max(0, ratio || 0)) * 100);
}

function getProgressProps(label: string, percent: number) {
  return {
    'accessible': true,
    'role': 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  } as const;
}

export function ProgressBar({
  ratio,
  label,
  tone = 'accent',
}: ProgressBarProps) {
  const percent = convertToPercent(ratio);
  return (
    <Track {...getProgressProps(label, percent)}>
      <Segment $tone={tone} style={{ width: `${percent}%`, height: 6 }} />
    </Track>
  );
}

export function SegmentedProgress({ segments, label }: SegmentedProgressProps) {
  const filledCount = segments.filter((tone) => tone !== null).length;
  return (
    <Row
      {...getProgressProps(
        label,
        convertToPercent(filledCount / segments.length)
      )}
      aria-valuetext={label}
      gap={segments.length > 12 ? 2 : 4}
      style={{ alignSelf: 'stretch' }}
    >
      {segments.map((tone, index) => (
        <Segment key={index} $tone={tone} style={{ flex: 1, height: 8 }} />
      ))}
    </Row>
  );
}

/** Decorative: DetailRows with `dotTone` give the same figures as text. */
export function BreakdownBar({ parts, total }: BreakdownBarProps) {
  return (
    <Row
      aria-hidden
      gap={3}
      style={{ alignSelf: 'stretch', paddingVertical: 8 }}
    >
      {parts.map(({ amount, tone }) => {
        const flex = calculateRatio(amount, total) * 100;
        return (
          flex > 0 && (
            <Segment
              key={tone}
              $tone={tone}
              style={{ flex, minWidth: 10, height: 10 }}
            />
          )
        );
      })}
    </Row>
  );
}

export function ProgressRing({
  ratio,
  label,
  tone = 'accent',
  size = 140,
  children,
}: ProgressRingProps) {
  const { colors, tones, totalTextScale } = useTheme();
  const percent = convertToPercent(ratio);
  const diameter = size * Math.min(totalTextScale, 1.3);
  const center = diameter / 2;
  const radius = center - RING_STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: RING_STROKE_WIDTH,
  };

  return (
    <Stack
      {...getProgressProps(label, percent)}
      gap={0}
      align="center"
      justify="center"
      style={{ alignSelf: 'center', width: diameter, height: diameter }}
    >
      <View
        style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}
      >
        <Svg width={diameter} height={diameter}>
          <Circle {...ring} stroke={colors.track} />
          {percent > 0 && (
            <Circle
              {...ring}
              stroke={tones[tone].fill}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percent) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </Stack>
  );
}

const Track = styled.View`
  align-self: stretch;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.track};
`;

const Segment = styled.View<{ $tone: Tone | null }>`
  border-radius: 5px;
  background-color: ${({ theme, $tone }) =>
    $tone === null ? theme.colors.track : theme.tones[$tone].fill};
`;
