import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMoneyMutation, usePinConfirmation } from '../../../hooks';
import { ApiError, hasErrorCode } from '../../../services/api';
import type { Schemas } from '../../../types';

export function useQuoteAcceptance(
  getQuote: () => Promise<Schemas['Quote']>,
  payoutAccountId?: string
) {
  const navigation = useNavigation();
  const acceptQuote = useMoneyMutation('/loans');

  // The screens that led to the quote are finished, so Back skips them.
  const openResult = ({ id, product }: Schemas['Loan']) =>
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [
          ...state.routes.slice(0, 1),
          {
            name: product === 'cash' ? 'Disbursement' : 'PurchaseCode',
            params: { loanId: id },
          },
        ],
      })
    );

  const pin = usePinConfirmation({
    onConfirm: async (digits) => {
      const quoteId = (await getQuote()).id;
      return acceptQuote.mutateAsync({
        body: { quoteId, pin: digits, payoutAccountId },
      });
    },
    onSuccess: openResult,
  });

  const { error } = acceptQuote;
  return {
    ...pin,
    errorMessage: error === null ? null : pin.errorMessage,
    isRefusedAsExpired: hasErrorCode(error, 'quote_expired'),
    /** The loan may exist. Accepting again replays the request and opens it. */
    isOutcomeUnknown: error instanceof ApiError && !error.isRefusal,
    reset: acceptQuote.reset,
  };
}
