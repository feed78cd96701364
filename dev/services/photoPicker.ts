import type { PhotoPicker } from '@/src/services/photoPicker';

import { isSimulated } from '../simulation';

export const browserPhotoPicker: PhotoPicker = { requestCameraPermission: async () => !isSimulated('cameraDenied') };
