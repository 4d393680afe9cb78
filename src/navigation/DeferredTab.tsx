import type { ReactElement } from 'react';
import { Deferred, Screen } from '../components/common';

interface DeferredTabProps {
  title?: string;
  children: ReactElement;
}

/** Paints a tab's title at once on its first visit, and mounts its screen next. */
export function DeferredTab({ title, children }: DeferredTabProps) {
  return (
    <Deferred
      fallback={
        <Screen title={title} isScrollable={false}>
          {null}
        </Screen>
      }
    >
      {children}
    </Deferred>
  );
}
