import Banknote from 'lucide-react-native/icons/banknote';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useTheme } from '../../../theme';
import type { Schemas } from '../../../types';
import { formatPeso, getBusinessDate, useDateFormatter } from '../../../utils';
import { Icon, IconTile, Stack, Text, Touchable } from '../../common';
import { useLoanTitle } from '../../loans';

interface AttachmentCardProps {
  kind: Schemas['AttachmentKind'];
  /** Absent while they load. */
  details?: Schemas['ChatAttachment'];
  onPress?: () => void;
}

const ICONS = { loan: ReceiptText, payment: Banknote };

export function AttachmentCard({
  kind,
  details,
  onPress,
}: AttachmentCardProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { formatShortDate } = useDateFormatter();
  const getLoanTitle = useLoanTitle();
  const card = (
    <Container>
      {!isLargeText && <IconTile icon={ICONS[kind]} size={36} />}
      <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1 }}>
        <Text variant="label">
          {details?.kind === 'loan'
            ? getLoanTitle(details)
            : t(`chat.attachment.${kind}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details
            ? `${formatPeso(details.amount)} · ${formatShortDate(getBusinessDate(details.createdAt))}`
            : t('chat.attachment.hint')}
        </Text>
      </Stack>
      {onPress && <Icon icon={ChevronRight} color="textSecondary" />}
    </Container>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: 10px 12px;
  border-radius: 14px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
