import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharing } from '../../../hooks';
import { useServices } from '../../../services';
import type { Schemas } from '../../../types';
import { Button, useToast, type QrCodeHandle } from '../../common';
import { AlreadyPaidButton } from './AlreadyPaidButton';

interface PendingActionsProps {
  payment: Schemas['Payment'];
  qrCodeRef: RefObject<QrCodeHandle | null>;
}

export function PendingActions({ payment, qrCodeRef }: PendingActionsProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { shareFile } = useSharing();
  const { showToast } = useToast();
  const { id, instruction, methodGroup, methodName: name } = payment;

  function handleOpenLink(url: string) {
    links
      .openUrl(url)
      .catch(() => showToast(t('payment.link.openFailed', { name }), 'danger'));
  }

  function handleShareQrCode() {
    if (qrCodeRef.current) {
      shareFile(
        qrCodeRef.current.getPngBase64().then((content) => ({
          fileName: 'gaan-qr-ph.png',
          mimeType: 'image/png',
          encoding: 'base64',
          content,
        }))
      );
    }
  }

  if (!instruction || methodGroup === 'counter') {
    return (
      <AlreadyPaidButton
        paymentId={id}
        variant={instruction ? 'primary' : 'secondary'}
      />
    );
  }
  return methodGroup === 'qr' ? (
    <Button
      icon={Share}
      label={t('payment.qr.share')}
      onPress={handleShareQrCode}
    />
  ) : (
    <Button
      icon={ExternalLink}
      label={t('payment.link.open', { name })}
      onPress={() => handleOpenLink(instruction)}
    />
  );
}
