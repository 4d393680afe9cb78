import Decimal from 'decimal.js';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import { Card, FinanceTerm, Icon, Notice, Row, Text } from '../../common';
import type { PayForm } from '../hooks/usePayForm';

interface PayoffNoteProps {
  loan: Schemas['Loan'];
  form: PayForm;
}

/** What a payoff saves, and that paying ahead in part does not. */
export function PayoffNote({ loan, form }: PayoffNoteProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const hasSavings = new Decimal(loan.payoffSavings).gt(0);
  const savings = formatPeso(loan.payoffSavings);

  if (form.mode === 'other' && hasSavings) {
    return (
      <Notice
        title={t('payment.payoff.partSavesNothing')}
        message={t('payment.payoff.offer', {
          amount: formatPeso(loan.payoffAmount),
          savings,
        })}
      />
    );
  }
  if (form.mode !== 'payoff') {
    return null;
  }
  return (
    <Card gap={4} align="flex-start">
      <Row gap={8} style={{ alignSelf: 'stretch' }}>
        <Icon icon={Flag} color="success" />
        <Text weight="semibold" color="success">
          {hasSavings
            ? t('payment.payoff.savings', { savings })
            : t('payment.payoff.closesLoan')}
        </Text>
      </Row>
      {loan.coolingOffLastDate && (
        <Text variant="bodySmall">
          {t('payment.payoff.coolingOff', {
            date: formatShortDate(loan.coolingOffLastDate),
          })}
        </Text>
      )}
      <Text variant="bodySmall" color="textSecondary">
        {hasSavings
          ? t('payment.payoff.partSavesNothing')
          : t('payment.payoff.noPenalty')}
      </Text>
      <FinanceTerm
        term={loan.coolingOffLastDate ? 'coolingOff' : 'payoff'}
        variant="bodySmall"
        color="accent"
      />
    </Card>
  );
}
