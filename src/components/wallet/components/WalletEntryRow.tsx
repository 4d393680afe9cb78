import { useNavigation } from '@react-navigation/native';
import Decimal from 'decimal.js';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../../theme';
import type { Schemas } from '../../../types';
import { formatPeso, formatPesoSigned, useDateFormatter } from '../../../utils';
import {
  IconTile,
  ListRow,
  Stack,
  Text,
  useIsNarrowWindow,
} from '../../common';
import { useLoanTitle } from '../../loans';

const KIND_ICONS = {
  cashin: Plus,
  payment: ReceiptText,
  cashback: Sparkles,
  refund: Undo2,
  withdrawal: ArrowUpRight,
};

export function WalletEntryRow({ entry }: { entry: Schemas['WalletEntry'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getLoanTitle = useLoanTitle();
  const { formatInstantDate } = useDateFormatter();
  const { kind, product, paymentId, referenceId, loanId } = entry;
  const isCredit = new Decimal(entry.amount).gt(0);
  const { isLargeText } = useTheme();
  const hasIcon = !useIsNarrowWindow() && !isLargeText;
  // At large text the figures move under the title.
  const figureAlign = isLargeText ? 'left' : 'right';
  const date = formatInstantDate(entry.createdAt);

  function getPressHandler() {
    if (paymentId) {
      return () => navigation.navigate('Payment', { paymentId });
    }
    if (kind === 'withdrawal' && referenceId) {
      return () =>
        navigation.navigate('Withdrawal', { withdrawalId: referenceId });
    }
    return loanId ? () => navigation.navigate('Loan', { loanId }) : undefined;
  }

  return (
    <ListRow
      isCompact
      leading={
        hasIcon && (
          <IconTile
            icon={KIND_ICONS[kind]}
            tone={isCredit ? 'success' : 'neutral'}
            size={36}
          />
        )
      }
      title={t(`wallet.history.kinds.${kind}`)}
      subtitle={
        product ? `${getLoanTitle({ ...entry, product })}\n${date}` : date
      }
      trailing={
        <Stack gap={0}>
          <Text
            variant="bodyStrong"
            color={isCredit ? 'success' : 'text'}
            align={figureAlign}
            isTabular
          >
            {formatPesoSigned(entry.amount)}
          </Text>
          <Text variant="caption" color="textSecondary" align={figureAlign}>
            {t('wallet.history.balanceAfter', {
              amount: formatPeso(entry.balanceAfter),
            })}
          </Text>
        </Stack>
      }
      onPress={getPressHandler()}
    />
  );
}
