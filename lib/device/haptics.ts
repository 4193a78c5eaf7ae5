import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/types/services';

import { ignoreRejection } from './ignoreRejection';

export const haptics: Haptics = {
  signalSelection: () => ignoreRejection(selectionAsync()),
  signalSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
  signalWarning: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Warning)),
};
