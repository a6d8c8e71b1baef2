import Share from 'react-native-share';
import type { ShareSheet } from '../types';

export const share: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
