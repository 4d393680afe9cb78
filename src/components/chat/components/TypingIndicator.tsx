import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import styled from 'styled-components/native';
import { useTheme } from '../../../theme';
import { HAS_NATIVE_DRIVER, useReducedMotion } from '../../common';

/** Each dot's opacity at the start, thirds and end of one cycle. */
const DOT_OPACITIES = [
  [1, 0.3, 0.6, 1],
  [0.6, 1, 0.3, 0.6],
  [0.3, 0.6, 1, 0.3],
];
const CYCLE_DURATION_MS = 1100;

export function TypingIndicator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isReducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isReducedMotion) {
      return undefined;
    }
    const cycle = Animated.loop(
      Animated.timing(progress, {
        toValue: 3,
        duration: CYCLE_DURATION_MS,
        useNativeDriver: HAS_NATIVE_DRIVER,
      })
    );
    cycle.start();
    return () => cycle.stop();
  }, [isReducedMotion, progress]);

  return (
    <Container accessible role="status" aria-label={t('chat.typing')}>
      {DOT_OPACITIES.map((outputRange, index) => (
        <Animated.View
          key={index}
          style={{
            width: 7,
            height: 7,
            borderRadius: 4,
            backgroundColor: colors.text,
            opacity: progress.interpolate({
              inputRange: [0, 1, 2, 3],
              outputRange,
            }),
          }}
        />
      ))}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  gap: 5px;
  height: 36px;
  padding: 0 16px;
  border-radius: 18px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
