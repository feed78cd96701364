import { shareAsync } from 'expo-sharing';

import type { Sharing } from '../sharing';
import { expoFileStore } from './fileStore';

export const expoSharing: Sharing = {
  shareFile: (fileName, mimeType) => shareAsync(expoFileStore.temporary.getUri(fileName), { mimeType }),
};
