import type { Page } from '@playwright/test';

import { getButton } from './test';

export async function createPngFile(page: Page, size: { width: number; height: number }) {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d')!.fillRect(0, 0, width / 2, height);
    return canvas.toDataURL();
  }, size);
  return { name: 'bill.png', mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1]!, 'base64') };
}

export async function openFileChooser(page: Page) {
  await getButton(page, 'Add receipt photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  return fileChooser;
}
