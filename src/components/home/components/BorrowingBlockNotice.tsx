import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../../navigation';
import { useServices } from '../../../services';
import type { Schemas } from '../../../types';
import { Notice } from '../../common';
import { useRefusalMessage } from '../../loans';

interface BorrowingBlockNoticeProps {
  block: Schemas['Account']['borrowingBlock'];
}

/** Renders nothing while the borrower can borrow. */
export function BorrowingBlockNotice({ block }: BorrowingBlockNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const getRefusalMessage = useRefusalMessage();
  const isRooted = useServices().deviceIntegrity.isRooted();
  if (!block && !isRooted) {
    return null;
  }

  const actions: Partial<
    Record<Schemas['ErrorCode'], { actionLabel: string; onAction(): void }>
  > = {
    borrowing_frozen: {
      actionLabel: t('home.blocked.openChat'),
      onAction: () => openTab('Chat'),
    },
    deletion_requested: {
      actionLabel: t('home.blocked.openDeletion'),
      onAction: () => navigation.navigate('DataDeletion'),
    },
  };
  return (
    <Notice
      tone="warning"
      title={t('home.blocked.title')}
      message={block ? getRefusalMessage(block) : t('home.blocked.rooted')}
      {...(block && actions[block.code])}
    />
  );
}
