import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Flame from 'lucide-react-native/icons/flame';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks';
import { useOpenTab } from '../../../navigation';
import type { Schemas } from '../../../types';
import { formatPeso } from '../../../utils';
import {
  ActionTile,
  Deferred,
  ListCard,
  ListRow,
  StatTile,
  TileRow,
} from '../../common';
import { ReminderPermissionCard } from '../../inbox';
import { OfferList } from '../../shop';
import { BorrowingBlockNotice } from './BorrowingBlockNotice';
import { LimitCard } from './LimitCard';
import { NextPaymentCard } from './NextPaymentCard';
import { NoLoansCard } from './NoLoansCard';

interface HomeContentProps {
  account: Schemas['Account'];
}

export function HomeContent({ account }: HomeContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isOnline = useIsOnline();
  const { nextPayment, businessDate } = account;
  const isOverdue = !!nextPayment && nextPayment.dueDate < businessDate;
  const paymentCard = nextPayment && (
    <NextPaymentCard payment={nextPayment} businessDate={businessDate} />
  );

  return (
    <>
      <LimitCard account={account} />
      <BorrowingBlockNotice block={account.borrowingBlock} />
      {isOverdue && paymentCard}
      <TileRow>
        <ActionTile
          icon={ShoppingBag}
          label={t('home.actions.shop')}
          onPress={() => openTab('Shop')}
        />
        <ActionTile
          icon={Banknote}
          label={t('home.actions.cash')}
          onPress={() => navigation.navigate('CashLoan')}
        />
        <ActionTile
          icon={ScanLine}
          label={t('home.actions.scan')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Scan')}
        />
      </TileRow>
      {!isOverdue && paymentCard}
      {!account.hasLoans && <NoLoansCard />}
      <TileRow>
        <StatTile
          icon={Wallet}
          label={t('home.wallet')}
          value={formatPeso(account.walletBalance)}
          onPress={() => navigation.navigate('Wallet')}
        />
        <StatTile
          icon={Flame}
          tone="warning"
          label={t('rewards.tierNumber', { tier: account.tier })}
          value={t('home.onTimeCount', { streak: account.onTimeStreak })}
          onPress={() => navigation.navigate('Rewards')}
        />
      </TileRow>
      <Deferred>
        {nextPayment && <ReminderPermissionCard />}
        <OfferList />
        <ListCard>
          <ListRow
            icon={CreditCard}
            title={t('home.creditLine.title')}
            subtitle={t('home.creditLine.hint')}
            onPress={() => navigation.navigate('CreditLine')}
          />
        </ListCard>
      </Deferred>
    </>
  );
}
