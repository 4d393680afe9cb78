import Archive from 'lucide-react-native/icons/archive';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo from 'lucide-react-native/icons/undo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useOfflineReason, useRefresh } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import type { Schemas } from '../../types';
import { useDateFormatter } from '../../utils';
import {
  Button,
  ConfirmSheet,
  ListCard,
  ListRow,
  Notice,
  Screen,
  SkeletonList,
  useToast,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { useDeletionMutation, useDeletionQuery } from './hooks/usePrivacy';

const FACTS = [
  { name: 'borrowing', icon: CirclePause },
  { name: 'erased', icon: Eraser },
  { name: 'records', icon: Archive },
  { name: 'withdraw', icon: Undo },
] as const;

export function DataDeletionScreen({
  navigation,
}: ScreenProps<'DataDeletion'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { formatDate } = useDateFormatter();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const deletion = useDeletionQuery();
  const refresh = useRefresh(deletion);
  const mutation = useDeletionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isRequested = !!deletion.data?.requestedAt;
  const closeSheet = () => setIsConfirming(false);

  const describeSchedule = ({
    erasureDate,
    waitsFor,
  }: Schemas['DeletionStatus']) =>
    waitsFor === null
      ? t('profile.deletion.erasureDate', {
          date: formatDate(erasureDate ?? ''),
        })
      : t(`profile.deletion.waitsFor.${waitsFor}`);

  const handleWithdraw = () =>
    mutation.mutate('withdraw', {
      onSuccess: () => showToast(t('profile.deletion.withdrawn')),
    });

  return (
    <Screen
      title={t('profile.deletion.title')}
      onBack={navigation.goBack}
      footer={
        deletion.data && (
          <Button
            label={
              isRequested
                ? t('profile.deletion.withdraw')
                : t('profile.deletion.request')
            }
            variant={isRequested ? 'primary' : 'danger'}
            isLoading={mutation.isPending && !isConfirming}
            disabledReason={offlineReason}
            onPress={isRequested ? handleWithdraw : () => setIsConfirming(true)}
          />
        )
      }
      {...refresh}
    >
      <OfflineNotice query={deletion} />
      {mutation.isError && (
        <Notice tone="danger" message={getErrorMessage(mutation.error)} />
      )}
      <QueryContent query={deletion} skeleton={<SkeletonList rowCount={4} />}>
        {(status) => (
          <>
            <Notice
              tone={isRequested ? 'warning' : 'info'}
              title={
                isRequested
                  ? t('profile.deletion.requested')
                  : t('profile.deletion.preview')
              }
              message={describeSchedule(status)}
            />
            <ListCard>
              {FACTS.filter(
                ({ name }) => name !== 'records' || status.hasTransactions
              ).map(({ name, icon }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  title={t(`profile.deletion.facts.${name}.title`)}
                  subtitle={t(`profile.deletion.facts.${name}.detail`)}
                />
              ))}
            </ListCard>
          </>
        )}
      </QueryContent>
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('profile.deletion.confirmTitle')}
        message={t('profile.deletion.confirmMessage')}
        confirmLabel={t('profile.deletion.confirm')}
        isBusy={mutation.isPending}
        disabledReason={offlineReason}
        onConfirm={() => mutation.mutate('request', { onSettled: closeSheet })}
        onClose={closeSheet}
      />
    </Screen>
  );
}
