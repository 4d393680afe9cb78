import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../../hooks';
import {
  IconButton,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  SkeletonCard,
  SkeletonList,
} from '../../common';
import { OfflineNotice, QueryContent } from '../../data';
import { useOverviewQuery } from '../hooks/useBorrowerQueries';
import { BorrowerCard } from './BorrowerCard';
import { FreezeRow } from './FreezeRow';
import { LoanRows } from './LoanRows';
import { PaymentRows } from './PaymentRows';

interface OverviewPaneProps {
  borrowerId: string;
  /** Absent when the pane is beside the queue and the thread. */
  onBack?: () => void;
  onOpen: (route: 'AgentThread' | 'AgentReview') => void;
}

export function OverviewPane({
  borrowerId,
  onBack,
  onOpen,
}: OverviewPaneProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overview = useOverviewQuery(borrowerId);
  const refresh = useRefresh(overview);
  const skeleton = (
    <>
      <SkeletonCard />
      <SkeletonList />
    </>
  );
  return (
    <Screen
      title={t('agent.borrower.title')}
      onBack={onBack}
      headerRight={
        <IconButton
          icon={RotateCw}
          color="textSecondary"
          label={t('agent.borrower.refresh')}
          isDisabled={overview.isFetching}
          onPress={() => void overview.refetch()}
        />
      }
      {...refresh}
    >
      {onBack && <OfflineNotice query={overview} />}
      <QueryContent query={overview} skeleton={skeleton}>
        {(borrower) => (
          <>
            <BorrowerCard borrower={borrower} />
            {borrower.account && (
              <>
                <LoanRows loans={borrower.loans} />
                <PaymentRows payments={borrower.payments} />
              </>
            )}
            <SectionHeader title={t('agent.borrower.actions')} />
            <ListCard>
              <ListRow
                icon={MessageCircle}
                title={t('agent.borrower.openChat')}
                onPress={() => onOpen('AgentThread')}
              />
              {borrower.kycStatus && (
                <ListRow
                  icon={IdCard}
                  title={t('agent.review.title')}
                  onPress={() => onOpen('AgentReview')}
                />
              )}
              <ListRow
                icon={ScrollText}
                title={t('agent.audit.title')}
                onPress={() =>
                  navigation.navigate('AgentAudit', { borrowerId })
                }
              />
              {borrower.account && (
                <FreezeRow
                  borrowerId={borrowerId}
                  isFrozen={borrower.flags.includes('frozen')}
                />
              )}
            </ListCard>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
