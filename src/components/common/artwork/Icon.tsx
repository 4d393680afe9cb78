import { memo } from 'react';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import styled from 'styled-components/native';
import {
  getToneColorName,
  useTheme,
  type ColorName,
  type Tone,
} from '../../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});

export function IconTile({ icon, tone = 'accent', size = 44 }: IconTileProps) {
  return (
    <Tile $tone={tone} $size={size}>
      <Icon icon={icon} size={size / 2} color={getToneColorName(tone)} />
    </Tile>
  );
}

const Tile = styled.View<{ $tone: Tone; $size: number }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => Math.round($size * 0.28)}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].background};
`;
