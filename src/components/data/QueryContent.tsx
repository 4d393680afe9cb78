import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks';
import { hasErrorCode } from '../../services/api';
import { ErrorState } from '../common';

interface QueryContentProps<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    isFetching: boolean;
    refetch(): Promise<unknown>;
  };
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Data wins over an error, so a failed refetch keeps the screen readable. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error === null || query.isFetching) {
    return skeleton;
  }
  return (
    <ErrorState
      title={t('common.loadFailed')}
      isOffline={hasErrorCode(query.error, 'offline')}
      message={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}
