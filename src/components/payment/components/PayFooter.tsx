import { useTranslation } from 'react-i18next';
import { useErrorMessage, useOfflineReason } from '../../../hooks';
import { formatPeso } from '../../../utils';
import { Button, Notice } from '../../common';
import type { PayForm } from '../hooks/usePayForm';
import { SelectedMethod } from './SelectedMethod';

export function PayFooter({ form }: { form: PayForm }) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const getErrorMessage = useErrorMessage();
  const methodReason = form.method ? null : t('payment.methods.choose');
  const disabledReason = offlineReason ?? methodReason ?? form.limitError;

  return (
    <>
      {form.submitError && (
        <Notice
          tone={form.isUnconfirmed ? 'warning' : 'danger'}
          message={
            form.isUnconfirmed
              ? t('payment.pay.outcomeUnknown')
              : getErrorMessage(form.submitError)
          }
        />
      )}
      {form.method && !disabledReason && (
        <SelectedMethod method={form.method} />
      )}
      <Button
        label={
          form.amount
            ? t('payment.pay.submit', { amount: formatPeso(form.amount) })
            : t('payment.pay.title')
        }
        disabledReason={disabledReason}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
