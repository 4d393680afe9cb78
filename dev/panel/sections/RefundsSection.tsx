import { useQuery } from '@tanstack/react-query';
import Decimal from 'decimal.js';
import { formatPeso } from '../../../src/utils';
import { ActionButton, Section } from '../controls';
import { devApi } from '../devApi';

interface RefundablePurchase {
  id: string;
  merchantName: string;
  refundableAmount: string;
}

function sendRefund(purchaseId: string, amount: Decimal) {
  return devApi.post('/dev/gateway/refunds', {
    purchaseId,
    amount: amount.toFixed(2),
  });
}

export function RefundsSection() {
  const { data, error } = useQuery({
    queryKey: ['refundablePurchases'],
    queryFn: () =>
      devApi.get<{ items: RefundablePurchase[] }>('/dev/credit-purchases'),
  });
  return (
    <Section title="Merchant refunds" error={error}>
      {data?.items.length === 0 && <p>Paid scans appear here.</p>}
      {data?.items.map(({ id, merchantName, refundableAmount }) => (
        <div key={id} className="row">
          <span>
            {merchantName}, {formatPeso(refundableAmount)}
          </span>
          <ActionButton
            label="Half"
            action={() => sendRefund(id, new Decimal(refundableAmount).div(2))}
          />
          <ActionButton
            label="All"
            action={() => sendRefund(id, new Decimal(refundableAmount))}
          />
        </div>
      ))}
    </Section>
  );
}
