import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { FONT_ASSETS } from '@/src/theme/fontAssets';
import { fontFamilies } from '@/src/theme/typography';

import { PAPER, type Printer } from '../printer';
import { hasErrorCode } from './errorCode';
import { expoFileStore } from './fileStore';
import { moveToSharedDirectory } from './sharedFiles';

const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

async function readAssetAsBase64(assetId: number): Promise<string> {
  // In an Android release build `uri` is a resource name. `downloadAsync` copies that resource to a cache file.
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`asset must have a localUri, received null for assetId=${assetId}`);
  return new File(localUri).base64();
}

export const expoPrinter: Printer = {
  loadSetup: async () => ({
    fonts: {
      medium: await readAssetAsBase64(FONT_ASSETS[fontFamilies.medium]),
      bold: await readAssetAsBase64(FONT_ASSETS[fontFamilies.bold]),
    },
    // Android ignores the `margins` option and reads `@page`.
    cssPageMargin: Platform.OS === 'ios' ? 0 : PAPER.margin,
  }),

  async createPdf(html, fileName) {
    const { width, height, margin } = PAPER;
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's WebView otherwise follows the system text size, and the rows would overflow their pages.
      textZoom: 100,
    });
    await new File(uri).move(new File(expoFileStore.temporary.getUri(fileName)), { overwrite: true });
  },

  async printPdf(fileName) {
    try {
      // Android resolves before its print dialog has read the file.
      await printAsync({ uri: await moveToSharedDirectory(fileName) });
    } catch (error) {
      if (!hasErrorCode(error, IOS_CANCELLATION_CODE)) throw error;
    }
  },
};
