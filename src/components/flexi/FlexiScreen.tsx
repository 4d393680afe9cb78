import { useTranslation } from 'react-i18next';
import {
  useErrorMessage,
  useMoneyMutation,
  useOfflineReason,
  useRefresh,
} from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { ApiError } from '../../services/api';
import type { Schemas } from '../../types';
import { useDateFormatter } from '../../utils';
import {
  Button,
  EmptyState,
  Notice,
  ResultView,
  Screen,
  Text,
} from '../common';
import { OfflineNotice, QueryContent } from '../data';
import { useRefusalMessage } from '../loans';
import { FlexiEditor } from './components/FlexiEditor';
import { FlexiHistory } from './components/FlexiHistory';
import { FlexiSkeleton } from './components/FlexiSkeleton';
import { useFlexiPreviewQuery } from './hooks/useFlexiPreviewQuery';
import { useFlexiSelection } from './hooks/useFlexiSelection';

export function FlexiScreen({ navigation, route }: ScreenProps<'Flexi'>) {
  const { t } = useTranslation();
  const { loanId } = route.params;
  const { formatShortDate } = useDateFormatter();
  const getErrorMessage = useErrorMessage();
  const getRefusalMessage = useRefusalMessage();
  const offlineReason = useOfflineReason();
  const query = useFlexiPreviewQuery(loanId);
  const refresh = useRefresh(query);
  const selection = useFlexiSelection(query.data?.options ?? []);
  const applyChange = useMoneyMutation('/flexi');
  const { data: preview } = query;
  const { option } = selection;

  const handleConfirm = ({
    kind,
    dayCount,
    termMonths,
    fee,
  }: Schemas['FlexiOption']) => {
    const body = {
      loanId,
      kind,
      dayCount,
      termMonths,
      expectedFee: fee,
      loanVersion: preview?.loanVersion,
    };
    applyChange.mutate(
      { body },
      {
        // A refusal means that the preview is out of date.
        onError: (error) => {
          if (error instanceof ApiError && error.isRefusal) {
            void query.refetch();
          }
        },
      }
    );
  };

  if (applyChange.data) {
    const { amountDue, nextDueDate, businessDate } = applyChange.data;
    return (
      <Screen
        title={t('flexi.title')}
        onBack={navigation.goBack}
        footer={
          <Button
            label={t('flexi.done.seeSchedule')}
            onPress={() => navigation.popTo('Loan', { loanId })}
          />
        }
      >
        <ResultView
          status="success"
          title={t('flexi.done.title')}
          amount={amountDue}
          message={t('flexi.done.message', {
            date: formatShortDate(nextDueDate ?? businessDate),
          })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('flexi.title')}
      onBack={navigation.goBack}
      footer={
        preview &&
        option && (
          <>
            {applyChange.error && (
              <Notice
                tone="danger"
                message={getErrorMessage(applyChange.error)}
              />
            )}
            {!applyChange.error && !offlineReason && (
              <Text variant="caption" color="textSecondary" align="center">
                {t('flexi.nextAvailable', {
                  date: formatShortDate(preview.nextAvailableDate),
                })}
              </Text>
            )}
            <Button
              label={t('flexi.confirm')}
              isLoading={applyChange.isPending}
              disabledReason={offlineReason}
              onPress={() => handleConfirm(option)}
            />
          </>
        )
      }
      {...refresh}
    >
      <OfflineNotice query={query} />
      <QueryContent query={query} skeleton={<FlexiSkeleton />}>
        {({ block, schedule, history }) => (
          <>
            {block ? (
              <EmptyState
                illustration="pending"
                title={t('flexi.unavailable')}
                message={getRefusalMessage(block)}
                actionLabel={t('flexi.backToLoan')}
                onAction={() => navigation.popTo('Loan', { loanId })}
              />
            ) : (
              <FlexiEditor
                schedule={schedule}
                selection={selection}
                isLocked={applyChange.isPending}
              />
            )}
            <FlexiHistory history={history} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
