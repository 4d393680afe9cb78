import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../hooks';
import {
  Button,
  Checkbox,
  InlineLink,
  Notice,
  Text,
  useCountdown,
} from '../../common';

interface AcceptFooterProps {
  label: string;
  blockReason: string | null;
  deadlineMs: number | null;
  /** Why the price is not held, apart from its deadline. */
  holdError: unknown;
  acceptanceError: string | null;
  isRenewing: boolean;
  onRenew: () => void;
  onOpenDisclosure: () => void;
  onAccept: () => void;
}

export function AcceptFooter({
  label,
  blockReason,
  deadlineMs,
  holdError,
  acceptanceError,
  isRenewing,
  onRenew,
  onOpenDisclosure,
  onAccept,
}: AcceptFooterProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { isExpired } = useCountdown(deadlineMs);
  const [hasAgreed, setHasAgreed] = useState(false);
  const [hasPressedAccept, setHasPressedAccept] = useState(false);

  if (blockReason !== null) {
    return (
      <Button label={label} disabledReason={blockReason} onPress={onAccept} />
    );
  }
  if (holdError || isExpired) {
    return (
      <>
        <Notice
          tone="warning"
          message={getErrorMessage(holdError ?? 'quote_expired')}
        />
        <Button
          label={t('quote.renew')}
          isLoading={isRenewing}
          onPress={onRenew}
        />
      </>
    );
  }

  const handleAccept = () => {
    setHasPressedAccept(true);
    if (hasAgreed) {
      onAccept();
    }
  };

  return (
    <>
      {acceptanceError && <Notice tone="danger" message={acceptanceError} />}
      <Checkbox
        label={t('quote.consentLabel')}
        isChecked={hasAgreed}
        onChange={setHasAgreed}
        error={
          hasPressedAccept && !hasAgreed ? t('quote.consentRequired') : null
        }
      >
        <Text variant="bodySmall">
          <Trans
            t={t}
            i18nKey="quote.consent"
            components={{
              disclosure: <InlineLink onPress={onOpenDisclosure} />,
            }}
          />
        </Text>
      </Checkbox>
      <Button label={label} onPress={handleAccept} />
    </>
  );
}
