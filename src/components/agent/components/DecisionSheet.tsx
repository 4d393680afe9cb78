import type { ComponentProps } from 'react';
import { useErrorMessage, useOfflineReason } from '../../../hooks';
import { ConfirmSheet } from '../../common';

interface DecisionSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'error' | 'isBusy'
> {
  mutation: { error: unknown; isPending: boolean; reset(): void };
}

/** Confirms a decision, and stays open with its input if the request fails. */
export function DecisionSheet({
  mutation,
  disabledReason,
  ...sheetProps
}: DecisionSheetProps) {
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  return (
    <ConfirmSheet
      {...sheetProps}
      isBusy={mutation.isPending}
      disabledReason={offlineReason ?? disabledReason}
      error={mutation.error ? getErrorMessage(mutation.error) : null}
      onHidden={mutation.reset}
    />
  );
}
