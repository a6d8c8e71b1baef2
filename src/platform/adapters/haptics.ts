import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../types';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  selection: 'selection',
} as const;

export const haptics: Haptics = {
  triggerFeedback: type => HapticFeedback.trigger(FEEDBACK_TYPES[type]),
};
