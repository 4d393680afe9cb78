import {
  Card,
  Divider,
  Skeleton,
  SkeletonBlock,
  SkeletonDetailRows,
  Stack,
} from '../../common';

export function CertificateSkeleton() {
  return (
    <Skeleton>
      <Card padding={20}>
        <Stack align="center">
          <SkeletonBlock width={112} height={112} radius={56} />
          <SkeletonBlock width="70%" height={24} />
          <SkeletonBlock />
          <SkeletonBlock width="60%" />
        </Stack>
        <Divider />
        <SkeletonDetailRows rowCount={4} />
        <Divider />
        <Stack align="center">
          <SkeletonBlock width="80%" height={10} />
          <SkeletonBlock width="60%" height={10} />
        </Stack>
      </Card>
    </Skeleton>
  );
}
