import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../types';
import { ListCard, ListRow, RadioRow, useToast } from '../../common';
import { useBorrowerMutation } from '../hooks/useBorrowerQueries';
import { DecisionSheet } from './DecisionSheet';

interface FreezeRowProps {
  borrowerId: string;
  isFrozen: boolean;
}

type FreezeReason = Schemas['FreezeReason'];

const REASONS: FreezeReason[] = [
  'borrower_request',
  'lost_phone',
  'suspected_fraud',
  'other',
];

export function FreezeRow({ borrowerId, isFrozen }: FreezeRowProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [openSheet, setOpenSheet] = useState<'freeze' | 'unfreeze' | null>(
    null
  );
  const [reason, setReason] = useState<FreezeReason | null>(null);
  const freeze = useBorrowerMutation(
    borrowerId,
    (api, params, body: Schemas['FreezeRequest']) =>
      api.POST('/agent/borrowers/{id}/freeze', { params, body })
  );
  const unfreeze = useBorrowerMutation(borrowerId, (api, params) =>
    api.POST('/agent/borrowers/{id}/unfreeze', { params })
  );

  const handleClose = () => setOpenSheet(null);
  const handleSuccess = (message: string) => {
    handleClose();
    setReason(null);
    showToast(message);
  };
  const action = isFrozen ? 'unfreeze' : 'freeze';

  return (
    <>
      <ListRow
        icon={Snowflake}
        tone={isFrozen ? 'accent' : 'danger'}
        title={t(`agent.${action}.action`)}
        onPress={() => setOpenSheet(action)}
      />
      <DecisionSheet
        isDestructive
        isVisible={openSheet === 'freeze'}
        mutation={freeze}
        title={t('agent.freeze.action')}
        message={t('agent.freeze.message')}
        confirmLabel={t('agent.freeze.confirm')}
        disabledReason={reason === null ? t('agent.freeze.chooseReason') : null}
        onConfirm={() =>
          reason &&
          freeze.mutate(
            { reason },
            { onSuccess: () => handleSuccess(t('agent.freeze.done')) }
          )
        }
        onClose={handleClose}
      >
        <View role="radiogroup" aria-label={t('agent.freeze.chooseReason')}>
          <ListCard>
            {REASONS.map((value) => (
              <RadioRow
                key={value}
                title={t(`agent.freeze.reasons.${value}`)}
                isSelected={value === reason}
                onPress={() => setReason(value)}
              />
            ))}
          </ListCard>
        </View>
      </DecisionSheet>
      <DecisionSheet
        isVisible={openSheet === 'unfreeze'}
        mutation={unfreeze}
        title={t('agent.unfreeze.action')}
        message={t('agent.unfreeze.message')}
        confirmLabel={t('agent.unfreeze.confirm')}
        onConfirm={() =>
          unfreeze.mutate(undefined, {
            onSuccess: () => handleSuccess(t('agent.unfreeze.done')),
          })
        }
        onClose={handleClose}
      />
    </>
  );
}
