import Toast from 'react-native-toast-message';

/** Confirms an action whose result is not otherwise visible. */
export function showToast(text: string): void {
  Toast.show({ type: 'success', text1: text, visibilityTime: 2_500 });
}
