import { useQueryClient } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks';
import { useOpenTab, type ScreenProps } from '../../navigation';
import { invalidateTopic } from '../../services/api';
import { IconButton, Row, Screen, SkeletonHero, SkeletonList } from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { PendingPayments } from '../payment';
import { LoanActivity } from './components/LoanActivity';
import { LoanFooter } from './components/LoanFooter';
import { LoanShortcuts } from './components/LoanShortcuts';
import { LoanStageNotice } from './components/LoanStageNotice';
import { LoanSummary } from './components/LoanSummary';
import { LoanTerms } from './components/LoanTerms';
import { useLoanQuery } from './hooks/useLoanQueries';
import { useLoanTitle } from './hooks/useLoanTitle';

export function LoanScreen({ navigation, route }: ScreenProps<'Loan'>) {
  const { t } = useTranslation();
  const { loanId } = route.params;
  const queryClient = useQueryClient();
  const openTab = useOpenTab();
  const getLoanTitle = useLoanTitle();
  const query = useLoanQuery(loanId);
  const refresh = useRefresh({
    refetch: () => invalidateTopic(queryClient, 'account'),
  });

  return (
    <Screen
      title={query.data ? getLoanTitle(query.data) : t('loans.detail.title')}
      onBack={navigation.goBack}
      headerRight={
        query.data && (
          <Row gap={0} style={{ marginRight: -10 }}>
            <IconButton
              icon={MessageCircle}
              label={t('loans.detail.askInChat')}
              onPress={() =>
                openTab('Chat', { attachment: { kind: 'loan', id: loanId } })
              }
            />
            {query.data.product !== 'credit' && (
              <IconButton
                icon={FileText}
                label={t('loans.detail.disclosure')}
                onPress={() => navigation.navigate('Disclosure', { loanId })}
              />
            )}
          </Row>
        )
      }
      footer={query.data && <LoanFooter loan={query.data} />}
      {...refresh}
    >
      <OfflineNotice query={query} />
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonHero />
            <SkeletonList />
          </>
        }
      >
        {(loan) => (
          <>
            <LoanSummary loan={loan} />
            <LoanStageNotice loan={loan} />
            <PendingPayments loanId={loanId} />
            <LoanShortcuts loan={loan} />
            <LoanActivity loan={loan} />
            <LoanTerms loan={loan} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
