import { useTranslation } from 'react-i18next';
import { Badge } from '../../common';
import { useChatStatusQuery } from '../hooks/useThreadQueries';

const REPLY_TARGET_MINUTES = 15;

/** Shows nothing until the server has measured a reply. */
export function ReplyTimeBadge() {
  const { t } = useTranslation();
  const seconds = useChatStatusQuery(null).data?.typicalReplySeconds;
  if (seconds == null) {
    return null;
  }
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  return (
    <Badge
      tone={minutes <= REPLY_TARGET_MINUTES ? 'success' : 'neutral'}
      label={
        minutes < 60
          ? t('chat.replyTime.minutes', { minutes })
          : t('chat.replyTime.hours', { hours: Math.round(minutes / 60) })
      }
    />
  );
}
