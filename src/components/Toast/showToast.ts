import Toast from 'react-native-toast-message';

export const ERROR_TOAST_DURATION_MS = 7_000;

/** Confirms an action whose result is not otherwise visible. */
export function showToast(text: string): void {
  Toast.show({ type: 'success', text1: text, visibilityTime: 2_500 });
}

export function showErrorToast(text: string): void {
  Toast.show({ type: 'error', text1: text, visibilityTime: ERROR_TOAST_DURATION_MS });
}
