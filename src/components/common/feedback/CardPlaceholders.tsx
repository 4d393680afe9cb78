import { useTheme } from '../../../theme';
import { Card } from '../layout/Card';
import { Stack } from '../layout/Stack';

interface CardPlaceholdersProps {
  heights: readonly number[];
  topMargin: number;
}

/** Empty cards. Unlike a Skeleton they do not animate, so a hidden tab can hold them. */
export function CardPlaceholders({
  heights,
  topMargin,
}: CardPlaceholdersProps) {
  const { spacing } = useTheme();
  return (
    <Stack
      flex={1}
      style={{
        marginTop: topMargin,
        marginHorizontal: spacing.screen,
        overflow: 'hidden',
      }}
    >
      {heights.map((height, index) => (
        <Card key={index} style={{ height }} />
      ))}
    </Stack>
  );
}
