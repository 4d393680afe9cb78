import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { useDateFormatter } from '../../../utils';
import { useDealText } from '../hooks/useDealText';
import { StoreHero } from './StoreHero';

interface FeaturedDealCardProps {
  deal: Schemas['Deal'];
  onPress: () => void;
}

export function FeaturedDealCard({ deal, onPress }: FeaturedDealCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const text = useDealText();
  return (
    <StoreHero
      category={deal.storeCategory}
      overline={t('shop.deal.until', { date: formatDate(deal.validUntil) })}
      title={`${text.describeRate(deal)},\n${text.describeDownPayment(deal)}`}
      caption={deal.storeName}
      onPress={onPress}
    />
  );
}
