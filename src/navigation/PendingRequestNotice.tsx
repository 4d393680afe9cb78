import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../components/common';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSignedInAccount } from '../hooks/useSession';

/** Tells the borrower when a request cut off by a restart had been applied. */
export function PendingRequestNotice() {
  const { t } = useTranslation();
  const { moneyRequests } = useSignedInAccount();
  const isOnline = useIsOnline();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (isOnline) {
      moneyRequests.resolveAbandonedRequest().then(
        (isApplied) => isApplied && setIsVisible(true),
        // The request stays stored, and the next one resolves it first.
        () => undefined
      );
    }
  }, [isOnline, moneyRequests]);

  const handleClose = () => setIsVisible(false);
  return (
    <Sheet
      isVisible={isVisible}
      title={t('app.pendingRequest.title')}
      message={t('app.pendingRequest.message')}
      footer={<Button label={t('common.gotIt')} onPress={handleClose} />}
      onClose={handleClose}
    />
  );
}
