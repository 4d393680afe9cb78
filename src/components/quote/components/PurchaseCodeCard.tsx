import Decimal from 'decimal.js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import { Amount, Card, CopyField, QrCode, Text, Timeline } from '../../common';

interface PurchaseCodeCardProps {
  purchase: Schemas['StorePurchase'];
}

/** The code of a purchase that waits for its handover, and the steps to come. */
export function PurchaseCodeCard({ purchase }: PurchaseCodeCardProps) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useDateFormatter();
  const { storeName, redeemedAt } = purchase;
  const channel = purchase.isInStore ? 'inStore' : 'online';
  return (
    <>
      <Card gap={8}>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {[purchase.itemName, storeName].filter(Boolean).join(' · ')}
        </Text>
        <Amount value={purchase.price} size="medium" />
        {purchase.isInStore && !redeemedAt && (
          <QrCode
            value={purchase.qrPayload}
            label={t('quote.purchase.qrLabel')}
            size={176}
          />
        )}
        <CopyField label={t('quote.purchase.code')} value={purchase.code} />
        <Text variant="caption" color="textSecondary" align="center">
          {t('quote.purchase.deadline', {
            time: formatShortDateTime(purchase.expiresAt),
          })}
        </Text>
      </Card>
      <Timeline
        steps={[
          redeemedAt
            ? {
                status: 'done',
                title: t('quote.purchase.redeemed'),
                detail: formatShortDateTime(redeemedAt),
              }
            : {
                status: 'current',
                title: t(`quote.purchase.redeem.${channel}`),
              },
          {
            status: redeemedAt ? 'current' : 'upcoming',
            title: t(`quote.purchase.handover.${channel}`),
            detail: new Decimal(purchase.dueAtStore).isZero()
              ? t('quote.purchase.nothingDue')
              : t('quote.purchase.dueAtStore', {
                  amount: formatPeso(purchase.dueAtStore),
                }),
          },
        ]}
      />
    </>
  );
}
