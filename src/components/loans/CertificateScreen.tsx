import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useRefresh, useSharing } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import type { Schemas } from '../../types';
import {
  Button,
  Card,
  DetailRow,
  Divider,
  Illustration,
  Screen,
  Stack,
  Text,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { CertificateSkeleton } from './components/CertificateSkeleton';
import { useCertificateDocument } from './hooks/useCertificateDocument';
import { useCertificateQuery } from './hooks/useLoanQueries';

export function CertificateScreen({
  navigation,
  route,
}: ScreenProps<'Certificate'>) {
  const { t } = useTranslation();
  const query = useCertificateQuery(route.params.loanId);
  const refresh = useRefresh(query);
  const buildDocument = useCertificateDocument();
  const { shareDocument } = useSharing();
  const { data } = query;

  const handleShare = (certificate: Schemas['Certificate']) => {
    const { title, statement, notes, loanRows } = buildDocument(certificate);
    shareDocument(`gaan-certificate-${certificate.loan.id}`, {
      title,
      paragraphs: [statement, ...notes],
      sections: [{ rows: loanRows }],
    });
  };

  return (
    <Screen
      title={t('loans.certificate.title')}
      onBack={navigation.goBack}
      footer={
        data && (
          <Button
            icon={Share2}
            label={t('common.share')}
            onPress={() => handleShare(data)}
          />
        )
      }
      {...refresh}
    >
      <OfflineNotice query={query} />
      <QueryContent query={query} skeleton={<CertificateSkeleton />}>
        {(certificate) => {
          const { title, statement, loanRows, notes } =
            buildDocument(certificate);
          return (
            <Card padding={20}>
              <Illustration name="approved" width={150} />
              <Text role="heading" variant="title" align="center">
                {title}
              </Text>
              <Text color="textSecondary" align="center">
                {statement}
              </Text>
              <Divider />
              <Stack gap={0}>
                {loanRows.map(([label, value]) => (
                  <DetailRow key={label} label={label} value={value} />
                ))}
              </Stack>
              <Divider />
              {notes.map((note) => (
                <Text
                  key={note}
                  variant="caption"
                  color="textSecondary"
                  align="center"
                  selectable
                >
                  {note}
                </Text>
              ))}
            </Card>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
