import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../common';
import { useBorrowerMutation } from '../hooks/useBorrowerQueries';
import { DecisionSheet } from './DecisionSheet';

interface RejectSheetProps {
  borrowerId: string;
  isVisible: boolean;
  onClose: () => void;
}

const MAX_REASON_LENGTH = 300;

export function RejectSheet({ borrowerId, ...sheetProps }: RejectSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const reject = useBorrowerMutation(
    borrowerId,
    (api, params, reason: string) =>
      api.POST('/agent/borrowers/{id}/application/reject', {
        params,
        body: { reason },
      })
  );
  const isBlank = text.trim() === '';

  const handleConfirm = () => {
    setHasSubmitted(true);
    if (!isBlank) {
      reject.mutate(text, { onSuccess: sheetProps.onClose });
    }
  };

  return (
    <DecisionSheet
      {...sheetProps}
      isDestructive
      mutation={reject}
      title={t('agent.reject.title')}
      confirmLabel={t('agent.reject.confirm')}
      onConfirm={handleConfirm}
    >
      <TextField
        multiline
        label={t('agent.reject.reason')}
        hint={t('agent.reject.hint', { maxLength: MAX_REASON_LENGTH })}
        error={hasSubmitted && isBlank ? t('agent.reject.required') : null}
        maxLength={MAX_REASON_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </DecisionSheet>
  );
}
