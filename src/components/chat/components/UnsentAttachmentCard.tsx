import type { Schemas } from '../../../types';
import { useLoanQuery } from '../../loans';
import { usePaymentQuery } from '../../payment';
import { AttachmentCard } from './AttachmentCard';

function LoanCard({ id }: { id: string }) {
  const { data: loan } = useLoanQuery(id);
  return (
    <AttachmentCard
      kind="loan"
      details={loan && { ...loan, kind: 'loan', amount: loan.principal }}
    />
  );
}

function PaymentCard({ id }: { id: string }) {
  const { data: payment } = usePaymentQuery(id);
  return (
    <AttachmentCard
      kind="payment"
      details={payment && { ...payment, kind: 'payment' }}
    />
  );
}

/** The server describes an attachment only once its message is sent. */
export function UnsentAttachmentCard({
  kind,
  id,
}: Schemas['AttachmentReference']) {
  return kind === 'loan' ? <LoanCard id={id} /> : <PaymentCard id={id} />;
}
