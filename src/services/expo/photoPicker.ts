import { requestCameraPermissionsAsync } from 'expo-image-picker';

import type { PhotoPicker } from '../photoPicker';

export const expoPhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
};
