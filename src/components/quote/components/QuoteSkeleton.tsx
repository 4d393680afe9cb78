import {
  Card,
  Skeleton,
  SkeletonBlock,
  SkeletonDetailRows,
} from '../../common';

export function QuoteSkeleton() {
  return (
    <Skeleton>
      <Card align="center" gap={14}>
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="60%" height={40} radius={12} />
        <SkeletonBlock width="65%" />
        <SkeletonBlock height={6} />
        <SkeletonDetailRows rowCount={1} />
      </Card>
      <Card>
        <SkeletonBlock height={10} />
        <SkeletonDetailRows rowCount={6} />
      </Card>
    </Skeleton>
  );
}
