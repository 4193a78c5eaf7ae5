import { Camera } from 'expo-camera';

import type { CameraPermission } from '@/types/scanner';

export const cameraPermission: CameraPermission = {
  getStatus: async () => (await Camera.getCameraPermissionsAsync()).status,
  request: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
