import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPrompt } from './PinPrompt';

interface NewPinEntryProps {
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Runs once the same PIN has been entered twice. */
  onComplete(pin: string): void;
}

export function NewPinEntry({ onComplete, ...padProps }: NewPinEntryProps) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const stage = firstPin === null ? 'choose' : 'confirm';

  const handleSubmit = (pin: string) => {
    if (pin === firstPin) {
      onComplete(pin);
      return;
    }
    setHasMismatch(firstPin !== null);
    setFirstPin(firstPin === null ? pin : null);
  };

  return (
    <PinPrompt
      {...padProps}
      title={t(`profile.newPin.${stage}.title`)}
      message={t(`profile.newPin.${stage}.message`)}
      error={hasMismatch ? t('profile.newPin.mismatch') : null}
      onSubmit={handleSubmit}
    />
  );
}
