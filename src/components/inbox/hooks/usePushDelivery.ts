import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { usePreferences } from '../../../hooks';
import { useSignedInAccount } from '../../../hooks/useSession';
import { useServices } from '../../../services';
import { getNotificationUrl } from '../utils/notificationKinds';
import {
  createSocketPushService,
  type PushMessage,
} from '../utils/PushService';
import { hasReminderFired } from '../utils/reminderSchedule';

/** Shows each pushed message once, as a system notification. */
export function usePushDelivery(): void {
  const { notifications } = useServices();
  const { api, liveEvents, storage, token } = useSignedInAccount();
  const { language } = usePreferences();
  const navigation = useContext(NavigationContainerRefContext);

  const handleMessage = useEffectEvent(async (message: PushMessage) => {
    const { id, kind, title, body, reminderKey } = message;
    const isReadingChat =
      AppState.currentState === 'active' &&
      navigation?.getCurrentRoute()?.name === 'Chat';
    if (
      (kind === 'chat_reply' && isReadingChat) ||
      (reminderKey && (await hasReminderFired(storage, reminderKey)))
    ) {
      return;
    }
    // With the same id, it replaces a scheduled copy that is about to fire.
    await notifications.showNotification({
      id: reminderKey ?? id,
      title,
      body,
      url: getNotificationUrl(message),
    });
  });

  useEffect(() => {
    const push = createSocketPushService(api, liveEvents, language);
    const removeHandler = push.onMessage((message) => handleMessage(message));
    const unregister = push.register(token);
    return () => {
      unregister();
      removeHandler();
    };
  }, [api, language, liveEvents, token]);
}
