import { useDeferredValue, type ReactElement } from 'react';
import { Screen } from '../components/common';

interface DeferredTabProps {
  title?: string;
  children: ReactElement;
}

/** Paints a tab's title at once on its first visit, and mounts its screen next. */
export function DeferredTab({ title, children }: DeferredTabProps) {
  const isReady = useDeferredValue(true, false);
  return isReady ? (
    children
  ) : (
    <Screen title={title} isScrollable={false}>
      {null}
    </Screen>
  );
}
