import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../../theme';
import type { Schemas } from '../../../types';
import { HeroCard, Row, Stack, StoreArtwork, Text } from '../../common';

interface StoreHeroProps {
  category: Schemas['StoreCategory'];
  overline: string;
  title: string;
  caption: string;
  onPress?: () => void;
}

const NARROW_WIDTH = 360;

export function StoreHero({
  category,
  overline,
  title,
  caption,
  onPress,
}: StoreHeroProps) {
  const { isLargeText } = useTheme();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const detailVariant = isLargeText ? 'caption' : 'bodySmall';
  return (
    <HeroCard onPress={onPress}>
      <Row gap={8}>
        <Stack flex={1} gap={4}>
          <Text variant={detailVariant} color="textSecondary">
            {overline}
          </Text>
          <Text variant={isNarrow || isLargeText ? 'heading' : 'title'}>
            {title}
          </Text>
          <Text variant={detailVariant} color="textSecondary">
            {caption}
          </Text>
        </Stack>
        {!isLargeText && (
          <StoreArtwork category={category} size={isNarrow ? 64 : 80} />
        )}
      </Row>
    </HeroCard>
  );
}
