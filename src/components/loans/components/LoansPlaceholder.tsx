import { useTranslation } from 'react-i18next';
import { CardPlaceholders, Screen } from '../../common';

/** The status control and two loans. */
const CARD_HEIGHTS = [48, 126, 126];

export function LoansPlaceholder() {
  const { t } = useTranslation();
  return (
    <Screen title={t('app.tabs.loans')} isScrollable={false}>
      <CardPlaceholders heights={CARD_HEIGHTS} topMargin={4} />
    </Screen>
  );
}
