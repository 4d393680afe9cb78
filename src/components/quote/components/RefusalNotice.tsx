import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../../navigation';
import type { Schemas } from '../../../types';
import { formatPeso } from '../../../utils';
import { Notice } from '../../common';

interface RefusalNoticeProps {
  preview: Schemas['QuotePreview'];
  onChangeAmount: () => void;
}

/** Says what the borrower can do about a refusal. Its cause stands beside Accept. */
export function RefusalNotice({ preview, onChangeAmount }: RefusalNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const actions = {
    limit_exceeded: onChangeAmount,
    borrowing_overdue: () => openTab('Loans'),
    borrowing_frozen: () => openTab('Chat'),
    deletion_requested: () => navigation.navigate('Profile'),
  };
  const codes = Object.keys(actions) as (keyof typeof actions)[];
  const code = codes.find((candidate) => candidate === preview.refusal?.code);
  if (code === undefined) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t(`quote.refusals.${code}.message`, {
        amount: formatPeso(preview.availableCredit),
      })}
      actionLabel={t(`quote.refusals.${code}.action`)}
      onAction={actions[code]}
    />
  );
}
