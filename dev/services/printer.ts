// A page cannot write a PDF by itself. This stand-in keeps the HTML, and the browser's print dialog makes the PDF.
import { Asset } from 'expo-asset';

import { PAPER, type Printer } from '@/src/services/printer';
import { FONT_ASSETS } from '@/src/theme/fontAssets';
import { fontFamilies } from '@/src/theme/typography';

import { failIfSimulated, waitWhileSimulated } from '../simulation';

/** The hidden frame that holds the last printed document: its HTML in `srcdoc`, and its file name in `title`. */
const FRAME_ID = 'printed-document';

const htmlByFileName = new Map<string, string>();

async function fetchAssetAsBase64(assetId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export async function openPrintDialog(fileName: string): Promise<void> {
  const srcdoc = htmlByFileName.get(fileName);
  if (srcdoc === undefined) throw new Error(`fileName=${fileName} has not been created`);

  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title: fileName, srcdoc });
  // With `display: none` the frame would have no layout, and would not load its fonts.
  frame.style.cssText = 'position: fixed; top: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
}

export function createBrowserPrinter(): Printer {
  return {
    loadSetup: async () => ({
      fonts: {
        medium: await fetchAssetAsBase64(FONT_ASSETS[fontFamilies.medium]),
        bold: await fetchAssetAsBase64(FONT_ASSETS[fontFamilies.bold]),
      },
      cssPageMargin: PAPER.margin,
    }),
    async createPdf(html, fileName) {
      await waitWhileSimulated('exportsStall');
      failIfSimulated('storageFull');
      htmlByFileName.set(fileName, html);
    },
    printPdf: openPrintDialog,
  };
}
