import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../../navigation';
import { formatRate } from '../../../utils';
import {
  getCategoryIcon,
  ListCard,
  ListRow,
  SectionHeader,
  SkeletonList,
} from '../../common';
import { useOffersQuery } from '../hooks/useStoreQueries';
import { RateRow } from './RateRow';

/** Home's offers, with their heading. Renders nothing if they cannot be loaded. */
export function OfferList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { data: offers, isPending } = useOffersQuery();
  if (offers === undefined) {
    return isPending ? <SkeletonList rowCount={2} /> : null;
  }
  return (
    <>
      <SectionHeader
        title={t('shop.offers.title')}
        actionLabel={t('common.seeAll')}
        onAction={() => openTab('Shop')}
      />
      <ListCard>
        {offers.deals.map(({ id, storeId, ...deal }) => (
          <RateRow
            key={id}
            {...getCategoryIcon(deal.storeCategory)}
            title={deal.storeName}
            subtitle={t('shop.offers.maxTerm', { count: deal.terms.at(-1) })}
            monthlyRate={deal.monthlyRate}
            onPress={() =>
              navigation.navigate('Store', { storeId, dealId: id })
            }
          />
        ))}
        <ListRow
          icon={Banknote}
          tone="success"
          title={t('shop.offers.cash')}
          subtitle={t('shop.deal.monthlyRate', {
            rate: formatRate(offers.cashMonthlyRate),
          })}
          onPress={() => navigation.navigate('CashLoan')}
        />
      </ListCard>
    </>
  );
}
