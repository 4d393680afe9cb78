import { ListCard, Skeleton, SkeletonBlock, Stack } from '../../common';

export function FactListSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Stack key={index} gap={10} style={{ paddingVertical: 17 }}>
            <SkeletonBlock width="35%" height={10} />
            <SkeletonBlock width="60%" />
          </Stack>
        ))}
      </ListCard>
    </Skeleton>
  );
}
