import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation';
import { Screen } from '../common';
import { QueryContent } from '../data';
import { QuotePlan } from './components/QuotePlan';
import { QuoteSkeleton } from './components/QuoteSkeleton';
import { useQuotePreviewQuery } from './hooks/useQuoteQueries';
import { findTerm } from './utils/terms';

export function QuoteScreen({ navigation, route }: ScreenProps<'Quote'>) {
  const { t } = useTranslation();
  const { product, principal, dealId, storeRequestCode } = route.params;
  const preview = useQuotePreviewQuery({
    product,
    principal,
    dealId,
    storeRequestCode,
  });
  const [termMonths, setTermMonths] = useState(route.params.termMonths);
  const title = t(
    product === 'cash' ? 'quote.cashTitle' : 'quote.purchaseTitle'
  );
  const pricing = findTerm(preview.data?.terms ?? [], termMonths);

  if (preview.data === undefined || pricing === undefined) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <QueryContent query={preview} skeleton={<QuoteSkeleton />}>
          {() => null}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <QuotePlan
      title={title}
      params={route.params}
      preview={preview.data}
      pricing={pricing}
      onChangeTerm={setTermMonths}
      onRefetchPreview={preview.refetch}
      onBack={navigation.goBack}
    />
  );
}
