import { Circle, G, Path, Rect } from 'react-native-svg';
import { artworkColors as palette } from '../../../theme';

interface BoxProps {
  /** x, y, width and height. */
  bounds: [number, number, number, number];
  radius?: number;
  fill: string;
}

interface StrokeProps {
  d: string;
  color: string;
  width?: number;
}

interface PointProps {
  x: number;
  y: number;
}

const SEAL_GLYPHS = {
  check: { d: 'M-7 0l5 5 9-10', fill: palette.green },
  cross: { d: 'M-5.5-5.5l11 11m0-11l-11 11', fill: palette.coral },
  alert: { d: 'M0-8v9M0 7.5v.1', fill: palette.coral },
  clock: { d: 'M0-8v8l6 4', fill: palette.amber },
  minus: { d: 'M-7 0h14', fill: palette.amber },
};

export function Box({ bounds, radius = 4, fill }: BoxProps) {
  const [x, y, width, height] = bounds;
  return (
    <Rect x={x} y={y} width={width} height={height} rx={radius} fill={fill} />
  );
}

export function Stroke({ d, color, width = 5 }: StrokeProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** A round status mark centred on `x`, `y`. */
export function Seal({
  x,
  y,
  glyph,
}: PointProps & { glyph: keyof typeof SEAL_GLYPHS }) {
  const { d, fill } = SEAL_GLYPHS[glyph];
  const color = fill === palette.amber ? palette.navy : palette.paper;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={18} fill={fill} />
      <Stroke d={d} color={color} width={4} />
    </G>
  );
}

export function PesoCoin({ x, y }: PointProps) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={17} fill={palette.amber} />
      <Stroke
        d="M-4 9V-8h5a5.5 5.5 0 0 1 0 11h-5M-8-2.5h17"
        color={palette.navy}
        width={2.6}
      />
    </G>
  );
}

export function Sparkle({ x, y, fill }: PointProps & { fill: string }) {
  return (
    <Path d={`M${x} ${y - 7}q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7z`} fill={fill} />
  );
}

/** A sheet of paper over a tilted blue one, with a heading bar. */
export function Document() {
  return (
    <>
      <G transform="rotate(-10 100 80)">
        <Box bounds={[58, 32, 72, 94]} radius={10} fill={palette.blue} />
      </G>
      <Box bounds={[68, 32, 72, 96]} radius={10} fill={palette.paper} />
      <Stroke d="M82 51h26" color={palette.blue} width={7} />
      <Stroke d="M81 70h46M81 84h46M81 98h26" color={palette.mist} />
    </>
  );
}

/** Four viewfinder corners around the centre of the canvas. */
export function Viewfinder() {
  return (
    <Stroke
      d="M50 50V40a10 10 0 0 1 10-10h10M130 30h10a10 10 0 0 1 10 10v10M150 110v10a10 10 0 0 1-10 10h-10M70 130H60a10 10 0 0 1-10-10v-10"
      color={palette.sky}
    />
  );
}
