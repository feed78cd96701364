import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../sharing';
import { listSharedFiles, moveToSharedDirectory } from './sharedFiles';

export const expoSharing: Sharing = {
  shareFile: async (fileName, mimeType) => shareAsync(await moveToSharedDirectory(fileName), { mimeType }),
  listSharedFiles,
};
