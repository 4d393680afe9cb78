import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { artworkColors as palette, useTheme } from '../../../theme';
import { appScenes } from './appScenes';
import { moneyScenes } from './moneyScenes';
import { Sparkle } from './shapes';

const scenes = { ...moneyScenes, ...appScenes };

export type IllustrationName = keyof typeof scenes;

export const ILLUSTRATION_NAMES = Object.keys(scenes) as IllustrationName[];

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export const Illustration = memo(function Illustration({
  name,
  width = 200,
}: IllustrationProps) {
  const { colors } = useTheme();
  const Scene = scenes[name];
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg width={width} height={width * 0.8} viewBox="0 0 200 160">
        <Circle cx={100} cy={80} r={76} fill={colors.accent} opacity={0.14} />
        <Sparkle x={27} y={42} fill={palette.amber} />
        <Sparkle x={181} y={98} fill={palette.sky} />
        <Circle cx={168} cy={26} r={3.5} fill={palette.violet} />
        <Circle cx={24} cy={116} r={3} fill={palette.sky} />
        <Scene />
      </Svg>
    </View>
  );
});
