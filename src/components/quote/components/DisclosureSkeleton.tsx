import {
  Card,
  Skeleton,
  SkeletonBlock,
  SkeletonDetailRows,
  Stack,
} from '../../common';

export function DisclosureSkeleton() {
  return (
    <Skeleton>
      <Stack gap={8} style={{ paddingBottom: 12 }}>
        <SkeletonBlock height={12} />
        <SkeletonBlock height={12} />
        <SkeletonBlock width="60%" height={12} />
      </Stack>
      <SkeletonBlock width="40%" height={18} />
      <Card>
        <SkeletonDetailRows rowCount={8} />
      </Card>
    </Skeleton>
  );
}
