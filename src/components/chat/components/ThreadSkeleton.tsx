import { Skeleton, SkeletonBlock, Stack } from '../../common';

const BUBBLES = [
  { align: 'flex-end', width: '68%', height: 60 },
  { align: 'flex-start', width: '74%', height: 82 },
  { align: 'flex-end', width: '44%', height: 40 },
  { align: 'flex-start', width: '58%', height: 60 },
] as const;

export function SkeletonBubbles() {
  return (
    <Stack>
      {BUBBLES.map(({ align, width, height }) => (
        <Stack key={width} align={align}>
          <SkeletonBlock width={width} height={height} radius={18} />
        </Stack>
      ))}
    </Stack>
  );
}

export function ThreadSkeleton() {
  return (
    <Stack flex={1} justify="flex-end" style={{ paddingBottom: 12 }}>
      <Skeleton>
        <SkeletonBubbles />
      </Skeleton>
    </Stack>
  );
}
