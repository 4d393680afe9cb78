import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { Screen, Skeleton, SkeletonBlock, Stack, Text } from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { useLegalDocumentQuery } from './hooks/useLegal';

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const kind = route.params.document;
  const query = useLegalDocumentQuery(kind);
  const refresh = useRefresh(query);
  return (
    <Screen
      title={t(`profile.legal.${kind}`)}
      onBack={navigation.goBack}
      {...refresh}
    >
      <OfflineNotice query={query} />
      <QueryContent query={query} skeleton={<DocumentSkeleton />}>
        {({ sections }) =>
          sections.map(({ heading, paragraphs }) => (
            <Stack key={heading} gap={8} style={{ paddingVertical: 6 }}>
              <Text role="heading" variant="heading">
                {heading}
              </Text>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph} color="textSecondary" selectable>
                  {paragraph}
                </Text>
              ))}
            </Stack>
          ))
        }
      </QueryContent>
    </Screen>
  );
}

function DocumentSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2, 3].map((index) => (
        <Stack key={index} style={{ paddingVertical: 12 }}>
          <SkeletonBlock width="50%" height={20} />
          <SkeletonBlock width="100%" />
          <SkeletonBlock width="100%" />
          <SkeletonBlock width="70%" />
        </Stack>
      ))}
    </Skeleton>
  );
}
