import Decimal from 'decimal.js';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, formatPesoSigned, useDateFormatter } from '../../../utils';
import type { DetailRow } from '../../common';
import { useMethodText } from './useMethodText';

export type DetailRowData = ComponentProps<typeof DetailRow>;

const RECEIPT_NUMBER_LENGTH = 8;
const MAX_LISTED_ALLOCATIONS = 3;

export function formatReceiptNumber({
  number,
}: Schemas['PaymentReceipt']): string {
  return String(number).padStart(RECEIPT_NUMBER_LENGTH, '0');
}

function isPositive(amount: string): boolean {
  return new Decimal(amount).gt(0);
}

/** The rows of a preview or a receipt, for the screen and the shared file alike. */
export function useReceiptRows() {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useDateFormatter();
  const { getMethodName } = useMethodText();

  function buildAllocationRows({
    allocations,
    isLoanClosed,
  }: Schemas['PaymentBreakdown']): DetailRowData[] {
    const paidAllocations = allocations.filter(
      ({ isFullyPaid }) => isFullyPaid
    );
    const buildRow = ({
      dueDate,
      amount,
      isFullyPaid,
    }: Schemas['Allocation']) => ({
      label: t(
        isFullyPaid
          ? 'payment.breakdown.installment'
          : 'payment.breakdown.partOfInstallment',
        {
          date: formatDate(dueDate),
        }
      ),
      value: formatPeso(amount),
    });
    if (paidAllocations.length <= MAX_LISTED_ALLOCATIONS) {
      return allocations.map(buildRow);
    }
    const summaryRow = {
      label: t(
        isLoanClosed
          ? 'payment.breakdown.remainingInstallments'
          : 'payment.breakdown.installments',
        {
          installmentCount: paidAllocations.length,
        }
      ),
      value: formatPeso(
        Decimal.sum(...paidAllocations.map(({ amount }) => amount))
      ),
    };
    return [
      summaryRow,
      ...allocations.filter(({ isFullyPaid }) => !isFullyPaid).map(buildRow),
    ];
  }

  function buildBreakdownRows(
    breakdown: Schemas['PaymentBreakdown']
  ): DetailRowData[] {
    const { excess, savings, cashback, totalUnpaid } = breakdown;
    const rows = buildAllocationRows(breakdown);
    if (isPositive(excess)) {
      rows.push({
        label: t('payment.breakdown.excess'),
        value: formatPeso(excess),
      });
    }
    if (isPositive(savings)) {
      rows.push({
        label: t('payment.breakdown.savings'),
        value: formatPeso(savings),
        valueColor: 'success',
        term: 'payoff',
      });
    }
    if (isPositive(cashback)) {
      rows.push({
        label: t('payment.breakdown.cashback'),
        value: formatPesoSigned(cashback),
        valueColor: 'success',
        term: 'cashback',
      });
    }
    return [
      ...rows,
      {
        label: t('payment.breakdown.totalUnpaid'),
        value: formatPeso(totalUnpaid),
        isTotal: true,
      },
    ];
  }

  function buildReceiptRows(
    payment: Schemas['Payment'],
    receipt: Schemas['PaymentReceipt']
  ): DetailRowData[] {
    const methodName = getMethodName({
      id: payment.method,
      name: payment.methodName,
    });
    const rows = [
      {
        label: t('payment.receipt.number'),
        value: formatReceiptNumber(receipt),
      },
      {
        label: t('payment.receipt.paidAt'),
        value: formatDateTime(receipt.paidAt),
      },
      {
        label: t('payment.receipt.method'),
        value: payment.isAutoPay ? t('payment.autoPay') : methodName,
      },
    ];
    if (payment.methodGroup === 'counter' && payment.instruction) {
      rows.push({
        label: t('payment.counter.reference'),
        value: payment.instruction,
      });
    }
    return rows;
  }

  return { buildBreakdownRows, buildReceiptRows };
}
