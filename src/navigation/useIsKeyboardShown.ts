import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Only iOS reports the keyboard before it moves. */
const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === 'ios'
    ? (['keyboardWillShow', 'keyboardWillHide'] as const)
    : (['keyboardDidShow', 'keyboardDidHide'] as const);

export function useIsKeyboardShown(): boolean {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsShown(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isShown;
}
