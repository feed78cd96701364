import { loadAsync as loadFontsAsync } from 'expo-font';

import type { Photo } from '@/src/data/records';
import { expoCryptography } from '@/src/services/expo/cryptography';
import type { PhotoSize } from '@/src/services/photoPicker';
import { formatDate } from '@/src/shared/lib/dateFormat';
import { getDirection } from '@/src/shared/lib/direction';
import type { IsoDate } from '@/src/shared/lib/isoDate';
import type { Language } from '@/src/shared/lib/language';
import { formatAmount } from '@/src/shared/lib/money';
import { FONT_ASSETS } from '@/src/theme/fontAssets';
import { fontFamilies } from '@/src/theme/typography';

import { type DrawPhoto, renderJpeg } from '../services/photoPicker';
import type { SampleContext } from './sampleContext';
import { SHOP_TEXT } from './shopText';

type Canvas = OffscreenCanvasRenderingContext2D;

const RECEIPT_SIZE = { width: 900, height: 1200 };
const STOREFRONT_SIZE = { width: 400, height: 400 };
const PRINT_COLOR = '#2B2B2B';
const PEN_COLOR = '#1F3C9C';

interface Bill {
  vendorName: string;
  description: string;
  /** Minor units of AFN. */
  amount: number;
  date: IsoDate;
}

function fillRectangle(canvas: Canvas, color: string, ...bounds: Parameters<Canvas['roundRect']>): void {
  canvas.fillStyle = color;
  canvas.beginPath();
  canvas.roundRect(...bounds);
  canvas.fill();
}

/** Draws a slightly turned sheet on a wooden counter, and moves the origin to its centre. */
function drawPaper(canvas: Canvas): void {
  const { width, height } = RECEIPT_SIZE;
  fillRectangle(canvas, '#8A6846', 0, 0, width, height);
  for (let y = 90; y < height; y += 170) fillRectangle(canvas, '#755637', 0, y, width, 5);
  canvas.translate(width / 2, height / 2);
  canvas.rotate(-0.03);
  fillRectangle(canvas, '#00000038', -330, -476, 680, 980, 6);
  fillRectangle(canvas, '#FBF7EA', -340, -490, 680, 980);
}

function drawBill(canvas: Canvas, { vendorName, description, amount, date }: Bill, language: Language): void {
  const { bill: labels, shopName } = SHOP_TEXT[language];
  const figure = formatAmount(amount, 2, language);
  canvas.direction = getDirection(language);
  const startX = canvas.direction === 'rtl' ? 290 : -290;

  function drawText(
    text: string,
    align: 'start' | 'center' | 'end',
    y: number,
    size: number,
    color = PRINT_COLOR,
  ): void {
    Object.assign(canvas, { font: `${size}px "${fontFamilies.bold}"`, fillStyle: color, textAlign: align });
    canvas.fillText(text, { start: startX, center: 0, end: -startX }[align], y);
  }
  function drawField(label: string, value: string, y: number, size: number): void {
    drawText(label, 'start', y, size);
    drawText(value, 'end', y, size, PEN_COLOR);
  }

  drawPaper(canvas);
  drawText(vendorName, 'center', -390, 50);
  drawText(labels.address, 'center', -340, 24);
  fillRectangle(canvas, PRINT_COLOR, -300, -310, 600, 4);
  drawField(labels.customer, shopName, -250, 28);
  drawField(labels.date, formatDate(date, language), -200, 28);
  fillRectangle(canvas, '#E6DFC8', -300, -160, 600, 56);
  drawText(labels.item, 'start', -123, 26);
  drawText(labels.amount, 'end', -123, 26);
  for (let y = -40; y <= 160; y += 64) fillRectangle(canvas, '#CFC7AE', -300, y, 600, 2);
  drawText(description, 'start', -58, 32, PEN_COLOR);
  drawText(figure, 'end', -58, 32, PEN_COLOR);
  drawField(labels.total, figure, 220, 38);

  canvas.rotate(-0.14);
  Object.assign(canvas, { strokeStyle: '#B0342FCC', lineWidth: 6 });
  canvas.strokeRect(-140, 310, 280, 96);
  drawText(labels.paid, 'center', 374, 46, '#B0342FCC');
}

function drawStorefront(canvas: Canvas, awningColor: string, goodsColor: string): void {
  fillRectangle(canvas, '#D9C3A0', 0, 0, 400, 400);
  fillRectangle(canvas, '#3D2E22', 50, 120, 300, 220);
  fillRectangle(canvas, '#A39580', 0, 340, 400, 60);
  for (let index = 0; index < 7; index++) {
    fillRectangle(canvas, index % 2 === 0 ? awningColor : '#FBF7EA', 25 + 50 * index, 60, 50, 95, [0, 0, 25, 25]);
  }
  for (let row = 0; row < 3; row++) {
    for (let column = 0; column < 4 - row; column++) {
      const [x, y] = [68 + 34 * row + 67 * column, 296 - 54 * row];
      fillRectangle(canvas, goodsColor, x, y, 63, 52, 12);
      fillRectangle(canvas, awningColor, x + 17, y + 18, 29, 16, 4);
    }
  }
}

async function writePhoto({ files }: SampleContext, size: PhotoSize, drawPhoto: DrawPhoto): Promise<Photo> {
  const path = `${expoCryptography.createUuid()}.jpg`;
  await files.photos.write(path, (await renderJpeg(size, drawPhoto)).bytes);
  return { path, ...size };
}

export async function writeReceiptPhoto(context: SampleContext, bill: Bill): Promise<Photo> {
  await loadFontsAsync(FONT_ASSETS);
  return writePhoto(context, RECEIPT_SIZE, (canvas) => drawBill(canvas, bill, context.language));
}

export function writeStorefrontPhoto(context: SampleContext, awningColor: string, goodsColor: string): Promise<Photo> {
  return writePhoto(context, STOREFRONT_SIZE, (canvas) => drawStorefront(canvas, awningColor, goodsColor));
}
