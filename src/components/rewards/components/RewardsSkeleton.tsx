import {
  Card,
  Skeleton,
  SkeletonBlock,
  SkeletonList,
  TileRow,
} from '../../common';

export function RewardsSkeleton() {
  return (
    <>
      <Skeleton>
        <Card align="center" padding={20} gap={14}>
          <SkeletonBlock width={140} height={140} radius={70} />
          <SkeletonBlock width="80%" height={18} />
          <SkeletonBlock width="60%" height={12} />
        </Card>
        <TileRow>
          {[0, 1].map((index) => (
            <Card key={index} flex={1}>
              <SkeletonBlock width="60%" />
              <SkeletonBlock width="40%" height={20} />
            </Card>
          ))}
        </TileRow>
      </Skeleton>
      <SkeletonList rowCount={3} />
    </>
  );
}
