import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../hooks';
import {
  ListCard,
  ListRow,
  SectionHeader,
  Spinner,
  useToast,
} from '../../common';
import { useDeletionQuery, useExportDataMutation } from '../hooks/usePrivacy';

export function PrivacySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const deletion = useDeletionQuery();
  const exportData = useExportDataMutation();

  const handleExport = () =>
    exportData.mutate(undefined, {
      onError: (error) => showToast(getErrorMessage(error), 'danger'),
    });

  return (
    <>
      <SectionHeader title={t('profile.privacy.title')} />
      <ListCard>
        <ListRow
          icon={Download}
          tone="violet"
          title={t('profile.privacy.export')}
          accessory={exportData.isPending ? <Spinner /> : undefined}
          isDisabled={exportData.isPending}
          onPress={handleExport}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('profile.deletion.title')}
          subtitle={
            deletion.data?.requestedAt
              ? t('profile.deletion.requested')
              : undefined
          }
          subtitleColor="warning"
          onPress={() => navigation.navigate('DataDeletion')}
        />
      </ListCard>
      <SectionHeader title={t('profile.legal.title')} />
      <ListCard>
        <ListRow
          icon={Building}
          title={t('profile.lender.title')}
          onPress={() => navigation.navigate('Lender')}
        />
        <ListRow
          icon={FileText}
          title={t('profile.legal.terms')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('profile.legal.privacy')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </ListCard>
    </>
  );
}
