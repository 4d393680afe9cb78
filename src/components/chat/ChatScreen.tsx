import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks';
import type { TabScreenProps } from '../../navigation';
import { Notice, Screen } from '../common';
import { ChatThread } from './components/ChatThread';
import { ReplyTimeBadge } from './components/ReplyTimeBadge';

export function ChatScreen({ navigation, route }: TabScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Screen
      title={t('chat.title')}
      headerRight={isOnline && <ReplyTimeBadge />}
      subheader={
        !isOnline && (
          <Notice
            tone="warning"
            icon={WifiOff}
            title={t('common.offline.title')}
            message={t('chat.offline')}
          />
        )
      }
      isScrollable={false}
    >
      <ChatThread
        threadId={null}
        attachment={route.params?.attachment}
        onClearAttachment={() =>
          navigation.setParams({ attachment: undefined })
        }
        onOpenAttachment={({ kind, id }) =>
          kind === 'loan'
            ? navigation.navigate('Loan', { loanId: id })
            : navigation.navigate('Payment', { paymentId: id })
        }
      />
    </Screen>
  );
}
