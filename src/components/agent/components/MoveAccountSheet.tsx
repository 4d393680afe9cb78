import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPhone } from '../../../utils';
import { Checkbox, DetailRow, ListCard } from '../../common';
import { useBorrowerMutation } from '../hooks/useBorrowerQueries';
import { DecisionSheet } from './DecisionSheet';

interface MoveAccountSheetProps {
  applicant: Schemas['ReviewSubject'];
  existing: Schemas['ReviewSubject'];
  isVisible: boolean;
  onClose: () => void;
}

export function MoveAccountSheet({
  applicant,
  existing,
  ...sheetProps
}: MoveAccountSheetProps) {
  const { t } = useTranslation();
  const [isSamePerson, setIsSamePerson] = useState(false);
  const move = useBorrowerMutation(
    applicant.application.userId,
    (api, params) =>
      api.POST('/agent/borrowers/{id}/application/move-account', {
        params,
        body: { existingBorrowerId: existing.application.userId },
      })
  );
  return (
    <DecisionSheet
      {...sheetProps}
      mutation={move}
      title={t('agent.move.title')}
      message={t('agent.move.message')}
      confirmLabel={t('agent.move.confirm')}
      disabledReason={isSamePerson ? null : t('agent.move.compareFirst')}
      onConfirm={() =>
        move.mutate(undefined, { onSuccess: sheetProps.onClose })
      }
    >
      <ListCard hasDividers={false}>
        <DetailRow
          label={t('agent.move.from')}
          value={formatPhone(existing.phone ?? '')}
        />
        <DetailRow
          label={t('agent.move.to')}
          value={formatPhone(applicant.phone ?? '')}
        />
      </ListCard>
      <Checkbox
        label={t('agent.move.samePerson')}
        isChecked={isSamePerson}
        onChange={setIsSamePerson}
      />
    </DecisionSheet>
  );
}
