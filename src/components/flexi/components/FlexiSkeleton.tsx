import {
  Card,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonDetailRows,
} from '../../common';

export function FlexiSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={48} radius={12} />
      <Card gap={20}>
        <Row justify="space-between">
          <SkeletonBlock width="30%" height={56} radius={12} />
          <SkeletonBlock width="30%" height={56} radius={12} />
        </Row>
        <SkeletonBlock height={6} />
        <SkeletonDetailRows rowCount={1} />
      </Card>
      <Card>
        <SkeletonDetailRows rowCount={3} />
      </Card>
      <SkeletonBlock width="40%" height={18} />
      <Card>
        <SkeletonDetailRows rowCount={3} />
      </Card>
    </Skeleton>
  );
}
