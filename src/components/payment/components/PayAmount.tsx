import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { useDateFormatter } from '../../../utils';
import { Amount, AmountField, ChipRow, Stack, Text } from '../../common';
import { useLoanTitle } from '../../loans';
import type { PayForm } from '../hooks/usePayForm';

interface PayAmountProps {
  loan: Schemas['Loan'];
  form: PayForm;
}

const AMOUNT_MODES = ['due', 'payoff', 'other'] as const;

export function PayAmount({ loan, form }: PayAmountProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const title = useLoanTitle()(loan);
  const isOverdue = loan.status === 'overdue';
  const hasDueDate = form.mode === 'due' && !form.isUnconfirmed;

  return (
    <Stack gap={16} style={{ paddingVertical: 4 }}>
      <Stack gap={form.mode === 'other' ? 12 : 0}>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {hasDueDate && loan.nextDueDate
            ? t(isOverdue ? 'payment.pay.overdueSince' : 'payment.pay.dueOn', {
                title,
                date: formatShortDate(loan.nextDueDate),
              })
            : title}
        </Text>
        {form.mode === 'other' ? (
          <AmountField
            autoFocus
            label={t('payment.pay.amountLabel')}
            error={form.inputError}
            {...form.fieldProps}
          />
        ) : (
          <Amount value={form.amount ?? loan.amountDue} />
        )}
      </Stack>
      <ChipRow
        layout="center"
        label={t('payment.pay.amountLabel')}
        options={AMOUNT_MODES.map((value) => ({
          value,
          label: t(`payment.pay.modes.${value}`),
        }))}
        value={form.mode}
        onChange={form.setMode}
      />
    </Stack>
  );
}
