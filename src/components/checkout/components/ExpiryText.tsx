import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useCountdown } from '../../common';

interface ExpiryTextProps {
  expiresAt: string;
  /** The server's time in the response that arrived at `fetchedAt`. */
  serverTime: string;
  fetchedAt: number;
  onExpire: () => void;
}

export function ExpiryText({
  expiresAt,
  serverTime,
  fetchedAt,
  onExpire,
}: ExpiryTextProps) {
  const { t } = useTranslation();
  const clockOffsetMs = Date.parse(serverTime) - fetchedAt;
  const { label, isExpired } = useCountdown(expiresAt, clockOffsetMs);
  const reportExpiry = useEffectEvent(onExpire);
  useEffect(() => {
    if (isExpired) {
      reportExpiry();
    }
  }, [isExpired]);
  return (
    <Text variant="bodySmall" color="textSecondary" align="center" isTabular>
      {t('checkout.expiresIn', { time: label })}
    </Text>
  );
}
