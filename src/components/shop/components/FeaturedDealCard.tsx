import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { useDealText } from '../hooks/useDealText';
import { StoreHero } from './StoreHero';

interface FeaturedDealCardProps {
  deal: Schemas['Deal'];
  onPress: () => void;
}

export function FeaturedDealCard({ deal, onPress }: FeaturedDealCardProps) {
  const { t } = useTranslation();
  const text = useDealText();
  return (
    <StoreHero
      category={deal.storeCategory}
      overline={text.describeEndDate(deal) ?? t('shop.deal.featured')}
      title={`${text.describeRate(deal)},\n${text.describeDownPayment(deal)}`}
      caption={deal.storeName}
      onPress={onPress}
    />
  );
}
