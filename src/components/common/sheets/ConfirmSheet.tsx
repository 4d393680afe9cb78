import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<
  SheetProps,
  'footer' | 'isDismissible'
> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  disabledReason?: string | null;
  error?: string | null;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isBusy = false,
  disabledReason,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      isDismissible={!isBusy}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isBusy}
            disabledReason={disabledReason}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.notNow')}
            variant="secondary"
            isDisabled={isBusy}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {!!error && <Notice tone="danger" message={error} />}
      {children}
    </Sheet>
  );
}
