import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../services/api';
import type { Schemas } from '../../../types';
import { formatPeso, parseAmount } from '../../../utils';
import { AmountField } from '../../common';
import { useBorrowerMutation } from '../hooks/useBorrowerQueries';
import { DecisionSheet } from './DecisionSheet';

interface ApproveSheetProps {
  application: Schemas['Application'];
  isVisible: boolean;
  onClose: () => void;
}

export function ApproveSheet({
  application,
  ...sheetProps
}: ApproveSheetProps) {
  const { t } = useTranslation();
  const { userId, personalData, suggestedLimit } = application;
  const [text, setText] = useState(formatPeso(suggestedLimit).replace('₱', ''));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const approve = useBorrowerMutation(
    userId,
    (api, params, creditLimit: string) =>
      api.POST('/agent/borrowers/{id}/application/approve', {
        params,
        body: { creditLimit },
      })
  );

  const { amount, error } = parseAmount(text);
  const isOutOfRange = hasErrorCode(approve.error, 'credit_limit_invalid');
  const formatError =
    hasSubmitted && error ? t(`common.amountErrors.${error}`) : null;

  const handleConfirm = () => {
    setHasSubmitted(true);
    if (amount) {
      approve.mutate(amount, { onSuccess: sheetProps.onClose });
    }
  };

  return (
    <DecisionSheet
      {...sheetProps}
      mutation={{ ...approve, error: isOutOfRange ? null : approve.error }}
      title={t('agent.approve.title', { name: personalData.fullName })}
      message={t('agent.approve.message')}
      confirmLabel={
        amount
          ? t('agent.approve.confirm', { limit: formatPeso(amount) })
          : t('agent.approve.action')
      }
      onConfirm={handleConfirm}
    >
      <AmountField
        label={t('agent.borrower.limit')}
        hint={t('agent.approve.hint', { limit: formatPeso(suggestedLimit) })}
        error={isOutOfRange ? t('errors.credit_limit_invalid') : formatError}
        value={text}
        onChangeText={(value) => {
          setText(value);
          if (approve.isError) {
            approve.reset();
          }
        }}
      />
    </DecisionSheet>
  );
}
