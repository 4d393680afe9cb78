import type { ReactNode } from 'react';
import { useErrorMessage } from '../../hooks';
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
  const getErrorMessage = useErrorMessage();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error === null || query.isFetching) {
    return skeleton;
  }
  return (
    <ErrorState
      message={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}
