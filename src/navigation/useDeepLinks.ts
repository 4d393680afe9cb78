import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../services';
import { parseDeepLink } from './deepLinks';

/**
 * Opens links and notification taps. NavigationContainer's `linking` would
 * drop a launch link that arrives before sign-in; here it waits for a borrower.
 */
export function useDeepLinks(): (url: string) => void {
  const navigation = useNavigation();
  const { notifications } = useServices();

  const openLink = useCallback(
    (url: string | null | undefined) => {
      const action = url ? parseDeepLink(url) : null;
      if (action !== null) {
        navigation.dispatch(action);
      }
    },
    [navigation]
  );

  useEffect(() => {
    void Linking.getInitialURL().then(openLink);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      openLink(url)
    );
    const unsubscribe = notifications.onOpen(openLink);
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, [notifications, openLink]);

  return openLink;
}
