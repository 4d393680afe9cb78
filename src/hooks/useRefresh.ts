import { useState } from 'react';

/** Pull-to-refresh props for a Screen or List. Background refetches don't spin. */
export function useRefresh(...queries: { refetch(): Promise<unknown> }[]) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const onRefresh = () => {
    setIsRefreshing(true);
    void Promise.allSettled(queries.map((query) => query.refetch())).then(() =>
      setIsRefreshing(false)
    );
  };
  return { isRefreshing, onRefresh };
}
