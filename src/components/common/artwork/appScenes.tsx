import { Circle, G, Path } from 'react-native-svg';
import { artworkColors as palette } from '../../../theme';
import { Box, Document, Seal, Stroke, Viewfinder } from './shapes';

/** Scenes about the app and the device, on a 200 by 160 canvas. */
export const appScenes = {
  noResults: () => (
    <>
      <Document />
      <Stroke d="M140 114l16 16" color={palette.amber} width={10} />
      <Circle cx={123} cy={97} r={25} fill={palette.blue} />
      <Circle cx={123} cy={97} r={18} fill={palette.mist} />
      <Stroke d="M113 95a11 11 0 0 1 9-8" color={palette.paper} width={3.5} />
    </>
  ),
  chat: () => (
    <>
      <Path
        d="M60 36h54a16 16 0 0 1 16 16v20a16 16 0 0 1-16 16H70l-16 13V87a16 16 0 0 1-10-15V52a16 16 0 0 1 16-16z"
        fill={palette.blue}
      />
      <Stroke d="M62 54h48M62 68h26" color={palette.mist} />
      <Path
        d="M102 76h40a15 15 0 0 1 15 15v14a15 15 0 0 1-9 14v13l-15-12h-31a15 15 0 0 1-15-15V91a15 15 0 0 1 15-15z"
        fill={palette.paper}
      />
      <Circle cx={107} cy={98} r={4.5} fill={palette.deepBlue} />
      <Circle cx={122} cy={98} r={4.5} fill={palette.blue} />
      <Circle cx={137} cy={98} r={4.5} fill={palette.sky} />
    </>
  ),
  inbox: () => (
    <>
      <Path d="M52 72l48-36 48 36v40H52z" fill={palette.deepBlue} />
      <Box bounds={[66, 34, 68, 70]} radius={8} fill={palette.paper} />
      <Stroke d="M79 50h24" color={palette.blue} width={6} />
      <Stroke d="M79 64h42M79 76h42" color={palette.mist} />
      <Path
        d="M52 72l48 28 48-28v44a10 10 0 0 1-10 10H62a10 10 0 0 1-10-10z"
        fill={palette.blue}
      />
      <Seal x={140} y={42} glyph="check" />
    </>
  ),
  offline: () => (
    <>
      <Path
        d="M104 82a15 15 0 0 1 2-30 21 21 0 0 1 40 3 14 14 0 0 1-2 27z"
        fill={palette.blue}
      />
      <Path
        d="M66 116a23 23 0 0 1-2-46 32 32 0 0 1 62 0 23 23 0 0 1 2 46z"
        fill={palette.paper}
      />
      <Stroke
        d="M77 84a27 27 0 0 1 36 0M86 94a14 14 0 0 1 18 0M95 104v.1"
        color={palette.sky}
      />
      <Seal x={140} y={112} glyph="minus" />
    </>
  ),
  error: () => (
    <>
      <Box bounds={[70, 26, 60, 108]} radius={13} fill={palette.blue} />
      <Box bounds={[76, 32, 48, 96]} radius={8} fill={palette.paper} />
      <Stroke d="M94 39h12" color={palette.mist} width={4} />
      <Stroke
        d="M90 70v3M110 70v3M90 93q10-9 20 0"
        color={palette.deepBlue}
        width={4}
      />
      <Seal x={134} y={114} glyph="alert" />
    </>
  ),
  camera: () => (
    <>
      <Box bounds={[80, 38, 40, 26]} radius={9} fill={palette.sky} />
      <Box bounds={[48, 50, 104, 74]} radius={15} fill={palette.blue} />
      <Circle cx={100} cy={87} r={26} fill={palette.paper} />
      <Circle cx={100} cy={87} r={17} fill={palette.navy} />
      <Circle cx={106} cy={81} r={4.5} fill={palette.sky} />
      <Circle cx={137} cy={65} r={5} fill={palette.amber} />
    </>
  ),
  location: () => (
    <>
      <Path
        d="M60 88h80l14 38H46z"
        fill={palette.paper}
        stroke={palette.paper}
        strokeWidth={8}
        strokeLinejoin="round"
      />
      <Stroke d="M54 116l30-12 36 16 24-14" color={palette.mist} />
      <Path
        d="M100 112C82 94 70 78 70 60a30 30 0 0 1 60 0c0 18-12 34-30 52z"
        fill={palette.blue}
      />
      <Circle cx={100} cy={60} r={14} fill={palette.paper} />
      <Circle cx={100} cy={60} r={7} fill={palette.amber} />
    </>
  ),
  idCard: () => (
    <>
      <G transform="rotate(-9 100 80)">
        <Box bounds={[44, 40, 108, 72]} radius={11} fill={palette.blue} />
      </G>
      <Box bounds={[45, 48, 112, 74]} radius={11} fill={palette.paper} />
      <Box bounds={[56, 62, 38, 46]} radius={7} fill={palette.mist} />
      <Circle cx={75} cy={79} r={8.5} fill={palette.blue} />
      <Path d="M61 108v-3a14 14 0 0 1 28 0v3z" fill={palette.blue} />
      <Stroke d="M106 68h26" color={palette.deepBlue} width={6} />
      <Stroke d="M106 82h38M106 94h20" color={palette.mist} />
      <Box bounds={[133, 99, 14, 11]} radius={3} fill={palette.amber} />
    </>
  ),
  selfie: () => (
    <>
      <Viewfinder />
      <Path d="M68 124a32 26 0 0 1 64 0z" fill={palette.blue} />
      <Circle cx={100} cy={70} r={25} fill={palette.paper} />
      <Path
        d="M74 70a26 27 0 1 1 52 0q-6-4-9-13-20 10-38 6z"
        fill={palette.blue}
      />
      <Stroke
        d="M91 72v2M109 72v2M93 82q7 6 14 0"
        color={palette.navy}
        width={3.5}
      />
    </>
  ),
  lock: () => (
    <>
      <Stroke
        d="M79 70V54a21 21 0 0 1 42 0v16"
        color={palette.sky}
        width={10}
      />
      <Box bounds={[62, 64, 76, 62]} radius={14} fill={palette.blue} />
      <Circle cx={100} cy={89} r={9} fill={palette.paper} />
      <Stroke d="M100 92v14" color={palette.paper} width={7} />
    </>
  ),
};
