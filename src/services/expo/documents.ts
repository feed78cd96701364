import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { Documents } from '../documents';
import { expoFileStore } from './fileStore';

export const expoDocuments: Documents = {
  async importFile(fileName) {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
    if (!asset) return false;
    await new File(asset.uri).copy(new File(expoFileStore.temporary.getUri(fileName)), { overwrite: true });
    return true;
  },
};
