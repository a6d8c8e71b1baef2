import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from './usePlatform';

// Android reports the keyboard only after it has moved.
const EVENT_NAMES = {
  ios: { show: 'keyboardWillShow', hide: 'keyboardWillHide' },
  android: { show: 'keyboardDidShow', hide: 'keyboardDidHide' },
} as const;

export function useIsKeyboardVisible(): boolean {
  const { show, hide } = EVENT_NAMES[usePlatform().os];
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(show, () => setIsVisible(true)),
      Keyboard.addListener(hide, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [hide, show]);

  return isVisible;
}
