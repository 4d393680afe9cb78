import type { ReactNode } from 'react';

/** Wraps every borrower screen for as long as the borrower is signed in. */
export function ChatOutboxProvider({ children }: { children: ReactNode }) {
  return children;
}
