import { Linking, Platform, Settings } from 'react-native';
import type { SystemLinks } from '../types';

export const links: SystemLinks = {
  async getInitialUrl() {
    // Linking reads the launch options, but iOS hands the URL to SceneDelegate.swift instead.
    return Platform.OS === 'ios' ? Settings.get('InitialURL') || null : Linking.getInitialURL();
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openAppSettings: () => Linking.openSettings(),
};
