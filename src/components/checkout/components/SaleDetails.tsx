import Decimal from 'decimal.js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import {
  Amount,
  Badge,
  Card,
  DetailRow,
  ListCard,
  QrCode,
  Stack,
  Text,
  Timeline,
} from '../../common';
import { useSaleSteps } from '../hooks/useSaleSteps';
import { isAwaitingCustomer, SALE_STATUS_TONES } from '../utils/saleStatus';
import { ExpiryText } from './ExpiryText';

interface SaleDetailsProps {
  sale: Schemas['Sale'];
  fetchedAt: number;
  onExpire: () => void;
}

export function SaleDetails({ sale, fetchedAt, onExpire }: SaleDetailsProps) {
  const { t } = useTranslation();
  const steps = useSaleSteps(sale);
  const { status, request, purchase } = sale;
  const itemName = sale.itemName ?? t('checkout.sale.unnamedItem');
  // The headline is the money that crosses the counter, when any is about to.
  const headline =
    purchase && (status === 'accepted' || status === 'returned')
      ? {
          label: t(`checkout.sale.headlines.${status}`),
          amount: purchase.dueAtStore,
        }
      : { label: itemName, amount: sale.price };

  return (
    <>
      <Card gap={12} padding={20} align="center">
        <Stack gap={0}>
          <Text variant="bodySmall" color="textSecondary" align="center">
            {headline.label}
          </Text>
          <Amount value={headline.amount} />
        </Stack>
        {request && isAwaitingCustomer(sale) ? (
          <>
            <QrCode
              value={request.qrPayload}
              label={t('checkout.sale.qrLabel')}
            />
            <Stack gap={0}>
              <Text
                variant="heading"
                weight="bold"
                align="center"
                selectable
                style={{ letterSpacing: 3 }}
              >
                {request.code}
              </Text>
              <ExpiryText
                expiresAt={request.expiresAt}
                serverTime={sale.serverTime}
                fetchedAt={fetchedAt}
                onExpire={onExpire}
              />
            </Stack>
          </>
        ) : (
          <Badge
            label={t(`checkout.statuses.${status}`)}
            tone={SALE_STATUS_TONES[status]}
          />
        )}
      </Card>
      {purchase && status !== 'cancelled' && (
        <PurchaseFigures sale={sale} purchase={purchase} itemName={itemName} />
      )}
      <Timeline steps={steps} />
    </>
  );
}

interface PurchaseFiguresProps {
  sale: Schemas['Sale'];
  purchase: Schemas['SalePurchase'];
  itemName: string;
}

function PurchaseFigures({ sale, purchase, itemName }: PurchaseFiguresProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return (
    <ListCard hasDividers={false}>
      {sale.customerName && (
        <DetailRow
          label={t('checkout.sale.customer')}
          value={sale.customerName}
        />
      )}
      <DetailRow label={itemName} value={formatPeso(sale.price)} />
      {new Decimal(purchase.dueAtStore).gt(0) && (
        <>
          <DetailRow
            label={t('checkout.sale.downPayment')}
            term="downPayment"
            value={formatPeso(purchase.downPayment)}
          />
          <DetailRow
            label={t('checkout.sale.processingFee')}
            term="processingFee"
            value={formatPeso(purchase.processingFee)}
          />
        </>
      )}
      <DetailRow
        label={t(
          sale.status === 'returned'
            ? 'checkout.sale.storeOwes'
            : 'checkout.sale.gaanSends'
        )}
        value={formatPeso(purchase.netProceeds)}
      />
      <DetailRow label={t('checkout.sale.code')} value={purchase.code} />
      {sale.status === 'handed_over' && purchase.returnLastDate && (
        <DetailRow
          label={t('checkout.sale.returnUntil')}
          value={formatDate(purchase.returnLastDate)}
        />
      )}
    </ListCard>
  );
}
