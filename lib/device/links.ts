import { openSettings, openURL } from 'expo-linking';

import type { Links } from '@/types/services';

export const links: Links = {
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: openSettings,
};
