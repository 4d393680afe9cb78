import { useTranslation } from 'react-i18next';
import { TextLink } from '../buttons/TextLink';
import { PinPad, type PinPadProps } from './PinPad';
import { Sheet, type SheetProps } from './Sheet';

export interface PinSheetProps
  extends
    PinPadProps,
    Pick<SheetProps, 'isVisible' | 'message' | 'onClose' | 'onHidden'> {
  /** Defaults to "Enter your PIN". */
  title?: string;
  onForgotPin?: () => void;
}

export function PinSheet({
  isVisible,
  title,
  message,
  onClose,
  onHidden,
  onForgotPin,
  ...padProps
}: PinSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={title ?? t('common.pin.title')}
      message={message}
      isDismissible={!padProps.isBusy}
      onClose={onClose}
      onHidden={onHidden}
      // Pinned, so that a long message scrolls and the keys stay on screen.
      footer={
        <>
          <PinPad
            {...padProps}
            isDisabled={padProps.isDisabled || !isVisible}
          />
          {onForgotPin && (
            <TextLink
              label={t('common.pin.forgot')}
              isDisabled={padProps.isBusy}
              onPress={onForgotPin}
            />
          )}
        </>
      }
    />
  );
}
