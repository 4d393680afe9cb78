import { useQuery } from '@tanstack/react-query';
import { ActionButton, Section } from '../controls';
import { devApi } from '../devApi';

interface OpenPurchase {
  loanId: string;
  code: string;
  storeName: string;
}

export function PurchasesSection() {
  const { data, error } = useQuery({
    queryKey: ['openPurchases'],
    queryFn: () => devApi.get<{ items: OpenPurchase[] }>('/dev/purchases'),
  });
  return (
    <Section title="Store purchases" error={error}>
      {data?.items.map(({ loanId, code, storeName }) => (
        <div key={loanId} className="row">
          <span>
            {code} at {storeName}
          </span>
          <ActionButton
            label="Hand over"
            action={() => devApi.post(`/dev/loans/${loanId}/handover`)}
          />
        </div>
      ))}
      {data?.items.length === 0 && <p>No purchase waits for a handover.</p>}
    </Section>
  );
}
