import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import type { AppFile, Sharing } from '@/types/files';

import { FILE_TYPES } from './fileTypes';

/** Height of a screen's action bar and the home indicator, above which the iPad popover opens. */
const ANCHOR_OFFSET_PT = 96;

function openShareSheet(file: AppFile): Promise<void> {
  const { width, height } = Dimensions.get('window');
  return shareAsync(file.uri, {
    ...FILE_TYPES[file.kind],
    dialogTitle: file.name,
    anchor: { x: width / 2, y: height - ANCHOR_OFFSET_PT, width: 1, height: 1 },
  });
}

export function createSharing(): Sharing {
  let pendingShare: Promise<void> | null = null;

  return {
    isAvailable: isAvailableAsync,
    shareFile(file) {
      // A second `shareAsync` while the sheet is open rejects on Android and can crash on iOS.
      pendingShare ??= openShareSheet(file).finally(() => {
        pendingShare = null;
      });
      return pendingShare;
    },
  };
}
