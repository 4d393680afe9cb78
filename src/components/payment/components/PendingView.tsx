import Clock from 'lucide-react-native/icons/clock';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import {
  Amount,
  Badge,
  CopyField,
  Notice,
  QrCode,
  Row,
  Stack,
  Text,
  type QrCodeHandle,
} from '../../common';
import { AlreadyPaidButton } from './AlreadyPaidButton';
import { StepList } from './StepList';

interface PendingViewProps {
  payment: Schemas['Payment'];
  qrCodeRef: Ref<QrCodeHandle>;
}

const STEP_NAMES = ['first', 'second', 'third'] as const;

/** "123456789012" gives "1234 5678 9012". */
function formatReference(reference: string): string {
  return reference.replace(/(\w{4})(?=\w)/g, '$1 ');
}

export function PendingView({ payment, qrCodeRef }: PendingViewProps) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useDateFormatter();
  const { instruction, methodGroup, methodName: name } = payment;
  const mode =
    methodGroup === 'counter' || methodGroup === 'qr' ? methodGroup : 'link';
  const amount = formatPeso(payment.amount);

  return (
    <>
      <Stack gap={4} style={{ paddingVertical: 8 }}>
        <Row justify="center" style={{ marginBottom: 4 }}>
          <Badge
            tone="warning"
            icon={Clock}
            label={t('payment.pending.status')}
          />
        </Row>
        <Amount value={payment.amount} />
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('payment.pending.deadline', {
            name,
            time: formatShortDateTime(payment.expiresAt),
          })}
        </Text>
      </Stack>
      {instruction ? (
        <>
          {mode === 'counter' && (
            <CopyField
              label={t('payment.counter.reference')}
              value={instruction}
              displayValue={formatReference(instruction)}
            />
          )}
          {mode === 'qr' && (
            <QrCode
              ref={qrCodeRef}
              value={instruction}
              label={t('payment.qr.label', { amount })}
            />
          )}
          <StepList
            steps={STEP_NAMES.map((step) =>
              t(`payment.${mode}.steps.${step}`, { name, amount })
            )}
          />
          <Notice
            message={t(`payment.pending.posting.${payment.postingTime}`)}
          />
          {/* At a counter, this is the main action and is in the footer. */}
          {mode !== 'counter' && (
            <AlreadyPaidButton paymentId={payment.id} variant="secondary" />
          )}
        </>
      ) : (
        <Notice
          title={t('payment.pending.preparingTitle', { name })}
          message={t('payment.pending.preparingMessage')}
        />
      )}
    </>
  );
}
