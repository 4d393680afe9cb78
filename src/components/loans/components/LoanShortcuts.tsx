import { useNavigation } from '@react-navigation/native';
import Decimal from 'decimal.js';
import Flag from 'lucide-react-native/icons/flag';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import { ListCard, ListRow } from '../../common';

interface LoanShortcutsProps {
  loan: Schemas['Loan'];
}

/** A credit bill's purchases, or the payoff of a loan with later installments. */
export function LoanShortcuts({ loan }: LoanShortcutsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useDateFormatter();
  const isOnline = useIsOnline();

  if (loan.product === 'credit') {
    return (
      <ListCard>
        <ListRow
          icon={ScanLine}
          title={t('loans.detail.seePurchases')}
          onPress={() =>
            navigation.navigate(
              'CreditBill',
              { loanId: loan.id },
              { pop: true }
            )
          }
        />
      </ListCard>
    );
  }
  const hasSavings = new Decimal(loan.payoffSavings).gt(0);
  if (
    !loan.nextDueDate ||
    (loan.payoffAmount === loan.amountDue && !hasSavings)
  ) {
    return null;
  }

  const amount = formatPeso(loan.payoffAmount);
  return (
    <ListCard>
      <ListRow
        icon={Flag}
        tone="success"
        title={
          hasSavings
            ? t('loans.payoff.titleWithSavings', {
                savings: formatPeso(loan.payoffSavings),
              })
            : t('loans.payoff.title')
        }
        subtitle={
          loan.coolingOffLastDate
            ? t('loans.payoff.coolingOff', {
                amount,
                date: formatShortDate(loan.coolingOffLastDate),
              })
            : t('loans.payoff.today', { amount })
        }
        isDisabled={!isOnline}
        onPress={() =>
          navigation.navigate('Pay', { loanId: loan.id, isPayoff: true })
        }
      />
    </ListCard>
  );
}
