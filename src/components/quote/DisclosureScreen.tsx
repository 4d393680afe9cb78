import Share from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useRefresh, useSharing } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { Button, Screen } from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { DisclosureSkeleton } from './components/DisclosureSkeleton';
import { DisclosureStatement } from './components/DisclosureStatement';
import { useDisclosureContent } from './hooks/useDisclosureContent';
import { useDisclosureQuery } from './hooks/useQuoteQueries';

export function DisclosureScreen({
  navigation,
  route,
}: ScreenProps<'Disclosure'>) {
  const { t } = useTranslation();
  const disclosure = useDisclosureQuery(route.params.loanId);
  const refresh = useRefresh(disclosure);
  const { buildDocument } = useDisclosureContent();
  const { shareDocument } = useSharing();
  const statement = disclosure.data;

  return (
    <Screen
      {...refresh}
      title={t('quote.disclosure.title')}
      onBack={navigation.goBack}
      footer={
        statement && (
          <Button
            icon={Share}
            label={t('quote.disclosure.share')}
            onPress={() =>
              shareDocument(
                `gaan-disclosure-${statement.quoteDate}`,
                buildDocument(statement)
              )
            }
          />
        )
      }
    >
      <OfflineNotice query={disclosure} />
      <QueryContent query={disclosure} skeleton={<DisclosureSkeleton />}>
        {(data) => <DisclosureStatement statement={data} />}
      </QueryContent>
    </Screen>
  );
}
