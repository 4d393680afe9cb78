import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';

interface LogoProps {
  size?: number;
  hasWordmark?: boolean;
}

const BRAND_NAME = 'Gaan';

export function Logo({ size = 44, hasWordmark = false }: LogoProps) {
  const { colors } = useTheme();
  return (
    <Row>
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 44 44">
          <Rect width={44} height={44} rx={12} fill={colors.accent} />
          <Rect
            x={9}
            y={10}
            width={7}
            height={24}
            rx={3.5}
            fill={colors.onAccent}
          />
          <Rect
            x={18.5}
            y={18}
            width={7}
            height={16}
            rx={3.5}
            fill={colors.onAccent}
          />
          <Circle cx={31.5} cy={30.5} r={3.5} fill={colors.onAccent} />
        </Svg>
      </View>
      {hasWordmark && <Text variant="title">{BRAND_NAME}</Text>}
    </Row>
  );
}
