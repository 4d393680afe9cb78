import {
  Card,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
  SkeletonHero,
  SkeletonList,
} from '../../common';

function ActionTileSkeleton() {
  return (
    <Card flex={1} align="center" gap={10} padding={14}>
      <SkeletonBlock width={24} height={24} />
      <SkeletonBlock width="70%" height={10} />
    </Card>
  );
}

export function HomeSkeleton() {
  return (
    <>
      <SkeletonHero />
      <Skeleton>
        <Row>
          <ActionTileSkeleton />
          <ActionTileSkeleton />
          <ActionTileSkeleton />
        </Row>
      </Skeleton>
      <SkeletonCard />
      <SkeletonList rowCount={3} />
    </>
  );
}
