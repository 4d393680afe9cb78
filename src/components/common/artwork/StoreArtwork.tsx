import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { artworkColors as palette, useTheme } from '../../../theme';
import { Box, Sparkle, Stroke } from './shapes';
import { resolveCategory } from './storeCategories';

interface StoreArtworkProps {
  category?: string | null;
  size?: number;
}

const products = {
  appliances: () => (
    <>
      <Stroke d="M35 86v4M61 86v4" color={palette.sky} width={4} />
      <Box bounds={[26, 8, 44, 28]} radius={7} fill={palette.paper} />
      <Box bounds={[26, 38, 44, 49]} radius={7} fill={palette.paper} />
      <Stroke d="M34 20v9M34 46v15" color={palette.blue} width={3} />
      <Box bounds={[51, 47, 11, 12]} radius={2} fill={palette.amber} />
    </>
  ),
  gadgets: () => (
    <>
      <Box bounds={[17, 18, 38, 66]} radius={9} fill={palette.violet} />
      <Circle cx={26} cy={27} r={3.5} fill={palette.navy} />
      <Box bounds={[35, 9, 42, 78]} radius={10} fill={palette.paper} />
      <Box bounds={[39, 13, 34, 70]} radius={7} fill={palette.sky} />
      <Path
        d="M39 62q16-20 34-8v22a7 7 0 0 1-7 7H46a7 7 0 0 1-7-7z"
        fill={palette.blue}
      />
      <Circle cx={61} cy={36} r={6} fill={palette.amber} />
      <Stroke d="M52 19h8" color={palette.navy} width={3} />
    </>
  ),
  computers: () => (
    <>
      <Box bounds={[14, 21, 68, 48]} radius={6} fill={palette.paper} />
      <Box bounds={[18, 25, 60, 39]} radius={3} fill={palette.deepBlue} />
      <Stroke d="M27 54l13-12 11 7 17-14" color={palette.amber} width={3.5} />
      <Path d="M5 68h86v2a7 7 0 0 1-7 7H12a7 7 0 0 1-7-7z" fill={palette.sky} />
      <Stroke d="M41 70h14" color={palette.paper} width={3} />
    </>
  ),
  furniture: () => (
    <>
      <Stroke d="M19 70v8M77 70v8" color={palette.sky} width={4} />
      <Box bounds={[16, 25, 64, 36]} radius={10} fill={palette.paper} />
      <Box bounds={[25, 36, 18, 18]} radius={5} fill={palette.sky} />
      <Box bounds={[14, 53, 68, 18]} radius={5} fill={palette.mist} />
      <Box bounds={[6, 43, 15, 28]} radius={7} fill={palette.amber} />
      <Box bounds={[75, 43, 15, 28]} radius={7} fill={palette.amber} />
    </>
  ),
  bikes: () => (
    <>
      <Stroke
        d="M6 62a16 16 0 1 0 32 0 16 16 0 1 0-32 0M58 62a16 16 0 1 0 32 0 16 16 0 1 0-32 0"
        color={palette.sky}
        width={4}
      />
      <Stroke
        d="M22 62l15-23h29L46 62zM34 31l12 31M74 62L63 27"
        color={palette.coral}
        width={4}
      />
      <Stroke d="M28 30h12M58 26h11" color={palette.amber} width={4.5} />
      <Circle cx={46} cy={62} r={4.5} fill={palette.paper} />
    </>
  ),
  cooling: () => (
    <>
      <Box bounds={[8, 20, 80, 34]} radius={9} fill={palette.paper} />
      <Stroke d="M19 45h58" color={palette.blue} width={3.5} />
      <Circle cx={76} cy={30} r={3} fill={palette.green} />
      <Stroke
        d="M30 63q1 9-6 15M48 63v19M66 63q-1 9 6 15"
        color={palette.sky}
        width={4}
      />
    </>
  ),
  other: () => (
    <>
      <Stroke d="M28 36v-8a11 11 0 0 1 22 0v8" color={palette.sky} width={4} />
      <Box bounds={[15, 32, 48, 52]} radius={7} fill={palette.paper} />
      <Stroke d="M57 52v-5a8 8 0 0 1 16 0v5" color={palette.sky} width={3.5} />
      <Box bounds={[48, 50, 34, 34]} radius={6} fill={palette.amber} />
      <Stroke d="M58 64q7 8 14 0" color={palette.navy} width={3} />
    </>
  ),
};

/** A drawing of what a store sells, for hero cards and store headers. */
export function StoreArtwork({ category, size = 96 }: StoreArtworkProps) {
  const { colors } = useTheme();
  const Product = products[resolveCategory(category)];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-8 -8 112 112">
        <Circle cx={48} cy={48} r={55} fill={colors.accent} opacity={0.14} />
        <Sparkle x={92} y={6} fill={palette.amber} />
        <Product />
      </Svg>
    </View>
  );
}
