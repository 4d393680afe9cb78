import { Circle, G, Path } from 'react-native-svg';
import { artworkColors as palette } from '../../../theme';
import { Box, Document, PesoCoin, Seal, Stroke, Viewfinder } from './shapes';

const QR_FINDER_ORIGINS = [
  [72, 52],
  [106, 52],
  [72, 86],
] as const;

/** Scenes about loans and payments, on a 200 by 160 canvas. */
export const moneyScenes = {
  noLoans: () => (
    <>
      <Document />
      <PesoCoin x={140} y={114} />
    </>
  ),
  review: () => (
    <>
      <Document />
      <Seal x={140} y={114} glyph="clock" />
    </>
  ),
  notEligible: () => (
    <>
      <Document />
      <Seal x={140} y={114} glyph="minus" />
    </>
  ),
  emptyWallet: () => (
    <>
      <G transform="rotate(-12 100 60)">
        <Box bounds={[60, 38, 72, 44]} radius={7} fill={palette.paper} />
        <Stroke d="M71 49h20" color={palette.mist} />
      </G>
      <Box bounds={[50, 56, 100, 70]} radius={14} fill={palette.blue} />
      <Stroke d="M64 112h24" color={palette.sky} width={4} />
      <Box bounds={[116, 78, 40, 26]} radius={11} fill={palette.sky} />
      <Circle cx={130} cy={91} r={5} fill={palette.navy} />
      <PesoCoin x={144} y={42} />
    </>
  ),
  approved: () => (
    <>
      <G transform="rotate(-12 100 80)">
        <Box bounds={[46, 40, 102, 66]} radius={11} fill={palette.sky} />
      </G>
      <Box bounds={[48, 52, 106, 68]} radius={11} fill={palette.blue} />
      <Stroke d="M63 66v14M72 72v8M81 80v.1" color={palette.paper} width={6} />
      <Stroke d="M63 104h26M99 104h12" color={palette.mist} />
      <Seal x={148} y={114} glyph="check" />
    </>
  ),
  paid: () => (
    <>
      <Box bounds={[54, 28, 92, 16]} radius={8} fill={palette.blue} />
      <Path
        d="M64 36h72v94l-12-7-12 7-12-7-12 7-12-7-12 7z"
        fill={palette.paper}
      />
      <Seal x={100} y={66} glyph="check" />
      <Stroke d="M79 97h42M88 109h24" color={palette.mist} />
      <PesoCoin x={144} y={112} />
    </>
  ),
  pending: () => (
    <>
      <Circle cx={100} cy={80} r={47} fill={palette.blue} />
      <Circle cx={100} cy={80} r={37} fill={palette.paper} />
      <Stroke
        d="M100 50v3M130 80h-3M100 110v-3M70 80h3"
        color={palette.sky}
        width={3}
      />
      <Stroke d="M100 61v19l13 9" color={palette.navy} />
      <PesoCoin x={140} y={114} />
    </>
  ),
  failed: () => (
    <>
      <Document />
      <Seal x={140} y={114} glyph="cross" />
    </>
  ),
  rewards: () => (
    <>
      <Stroke
        d="M100 58c-4-22-28-26-28-11 0 9 16 11 28 11s28-2 28-11c0-15-24-11-28 11"
        color={palette.amber}
        width={6}
      />
      <Box bounds={[62, 72, 76, 56]} radius={9} fill={palette.blue} />
      <Box bounds={[55, 58, 90, 22]} radius={7} fill={palette.sky} />
      <Box bounds={[92, 58, 16, 70]} radius={0} fill={palette.paper} />
      <PesoCoin x={142} y={116} />
    </>
  ),
  store: () => (
    <>
      <Box bounds={[56, 60, 88, 66]} radius={8} fill={palette.paper} />
      <Path
        d="M63 36h74q4 0 6 4l7 22a10 10 0 0 1-20 0 10 10 0 0 1-20 0 10 10 0 0 1-20 0 10 10 0 0 1-20 0 10 10 0 0 1-20 0l7-22q2-4 6-4z"
        fill={palette.blue}
      />
      <Path
        d="M76 36h16l-2 26a10 10 0 0 1-20 0zM108 36h16l6 26a10 10 0 0 1-20 0z"
        fill={palette.sky}
      />
      <Box bounds={[67, 85, 32, 24]} fill={palette.mist} />
      <Path d="M108 126V89q0-4 4-4h17q4 0 4 4v37z" fill={palette.deepBlue} />
      <Circle cx={114} cy={107} r={2.2} fill={palette.amber} />
    </>
  ),
  qr: () => (
    <>
      <Viewfinder />
      <Box bounds={[62, 42, 76, 76]} radius={10} fill={palette.paper} />
      {QR_FINDER_ORIGINS.map(([x, y]) => (
        <G key={`${x},${y}`}>
          <Box bounds={[x, y, 22, 22]} radius={6} fill={palette.deepBlue} />
          <Box
            bounds={[x + 4, y + 4, 14, 14]}
            radius={3}
            fill={palette.paper}
          />
          <Box bounds={[x + 7, y + 7, 8, 8]} radius={2} fill={palette.blue} />
        </G>
      ))}
      <Stroke
        d="M109 89h6v8M125 89v.1M109 105v.1M119 105h6v-7"
        color={palette.blue}
      />
      <Stroke d="M46 80h108" color={palette.amber} width={3} />
    </>
  ),
};
