import { useTranslation } from 'react-i18next';
import { CardPlaceholders, Screen } from '../../common';

/** The search field, the categories, the featured deal and the stores. */
const CARD_HEIGHTS = [54, 44, 148, 400];

export function ShopPlaceholder() {
  const { t } = useTranslation();
  return (
    <Screen title={t('shop.title')} isScrollable={false}>
      <CardPlaceholders heights={CARD_HEIGHTS} topMargin={8} />
    </Screen>
  );
}
