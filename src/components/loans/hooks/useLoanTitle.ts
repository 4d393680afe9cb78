import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { useDateFormatter } from '../../../utils';

type TitledLoan = Pick<
  Schemas['Loan'],
  'product' | 'itemName' | 'storeName' | 'billMonth'
>;

/** Returns a function that names a loan: "Refrigerator", "Cash loan", "May credit bill". */
export function useLoanTitle(): (loan: TitledLoan) => string {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormatter();
  return ({ product, itemName, storeName, billMonth }) => {
    if (billMonth) {
      return t('loans.names.bill', { month: formatMonth(billMonth) });
    }
    return product === 'cash'
      ? t('loans.names.cash')
      : (itemName ?? storeName ?? t('loans.names.purchase'));
  };
}
