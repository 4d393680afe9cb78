import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View, type DimensionValue } from 'react-native';
import { useTheme } from '../../../theme';
import { HAS_NATIVE_DRIVER, useReducedMotion } from '../hooks/useReducedMotion';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { ListCard } from '../lists/ListCard';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** Pulses the SkeletonBlocks inside it, and reads as "Loading". */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isReducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isReducedMotion) {
      return;
    }
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        useNativeDriver: HAS_NATIVE_DRIVER,
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.6), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isReducedMotion, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ gap: 12, opacity }}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = 7,
}: SkeletonBlockProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.track,
      }}
    />
  );
}

function SkeletonRow() {
  return (
    <Row style={{ paddingVertical: 11 }}>
      <SkeletonBlock width={44} height={44} radius={12} />
      <Stack flex={1} gap={8}>
        <SkeletonBlock width="70%" />
        <SkeletonBlock width="45%" height={10} />
      </Stack>
      <SkeletonBlock width={56} />
    </Row>
  );
}

/** The shape of DetailRows. It goes inside a Skeleton. */
export function SkeletonDetailRows({ rowCount }: { rowCount: number }) {
  return (
    <Stack gap={20} style={{ alignSelf: 'stretch' }}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} justify="space-between">
          <SkeletonBlock width={index % 2 === 0 ? '35%' : '45%'} />
          <SkeletonBlock width="25%" />
        </Row>
      ))}
    </Stack>
  );
}

export function SkeletonHero() {
  return (
    <Skeleton>
      <Card align="center" padding={20} gap={16}>
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="70%" height={40} radius={12} />
        <SkeletonBlock height={6} />
        <SkeletonBlock width="50%" height={10} />
      </Card>
    </Skeleton>
  );
}

/** The shape of a ResultView with a card of details. */
export function SkeletonResult() {
  return (
    <Stack justify="center" style={{ flexGrow: 1 }}>
      <Skeleton>
        <Stack align="center" gap={16} style={{ paddingVertical: 12 }}>
          <SkeletonBlock width={112} height={112} radius={56} />
          <SkeletonBlock width="45%" height={22} />
          <SkeletonBlock width="60%" height={40} radius={12} />
        </Stack>
        <Card>
          <SkeletonDetailRows rowCount={2} />
        </Card>
      </Skeleton>
    </Stack>
  );
}

export function SkeletonCard() {
  return (
    <Skeleton>
      <Card gap={8} style={{ paddingTop: 5 }}>
        <SkeletonRow />
        <SkeletonBlock height={6} />
        <SkeletonBlock width="35%" height={12} />
      </Card>
    </Skeleton>
  );
}

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </ListCard>
    </Skeleton>
  );
}
