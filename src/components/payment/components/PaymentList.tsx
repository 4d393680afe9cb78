import { useTranslation } from 'react-i18next';
import { Button, ListCard, Stack } from '../../common';
import type { useLoanPaymentsQuery } from '../hooks/usePaymentQueries';
import { PaymentRow } from './PaymentRow';

/** Does not scroll, so it fits inside a Screen. It grows by one page per press. */
export function PaymentList({
  query,
}: {
  query: ReturnType<typeof useLoanPaymentsQuery>;
}) {
  const { t } = useTranslation();
  return (
    <Stack>
      <ListCard>
        {query.data?.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </ListCard>
      {query.hasNextPage && (
        <Button
          variant="ghost"
          label={t('payment.list.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.loadMore}
        />
      )}
    </Stack>
  );
}
