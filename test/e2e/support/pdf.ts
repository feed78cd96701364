import { readFileSync } from 'node:fs';

import { type BrowserContext, test } from '@playwright/test';

import type { DocumentContext, PdfDocument } from '@/src/features/reports/lib/pdf/pdfDocument';
import { renderHtml } from '@/src/features/reports/lib/pdf/renderHtml';
import { PAPER } from '@/src/services/printer';

export interface PdfPage {
  /** Points. */
  size: number[];
  /** The text on each baseline, from top to bottom. Its runs are joined from left to right. */
  lines: string[];
  /** The character of each glyph as drawn, from left to right in a run. A joined letter is a presentation form. */
  glyphs: string;
  fontNames: string[];
}

const readFont = (weight: string) => readFileSync(`assets/fonts/Vazirmatn-${weight}.ttf`, 'base64');

const PRINT_SETUP = { fonts: { medium: readFont('Medium'), bold: readFont('Bold') }, cssPageMargin: PAPER.margin };

function joinRunsIntoLines(runs: { text: string; x: number; y: number }[]) {
  const baselines = [...new Set(runs.map((run) => run.y))].sort((left, right) => right - left);
  return baselines.map((y) =>
    runs
      .filter((run) => run.y === y)
      .sort((left, right) => left.x - right.x)
      .map((run) => run.text)
      .join(' '),
  );
}

async function parsePdf(bytes: Uint8Array): Promise<PdfPage[]> {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: bytes }).promise;
  const pages: PdfPage[] = [];

  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const runs = (await page.getTextContent()).items.flatMap((item) =>
      'str' in item && item.str.trim()
        ? [{ text: item.str.trim(), x: item.transform[4], y: Math.round(item.transform[5]) }]
        : [],
    );
    const { fnArray, argsArray } = await page.getOperatorList();
    const getOperands = (operator: number) => argsArray.filter((_, index) => fnArray[index] === operator);
    const glyphs: { unicode?: string }[] = getOperands(OPS.showText).flat(2);
    pages.push({
      size: page.view.slice(2).map(Math.round),
      lines: joinRunsIntoLines(runs),
      glyphs: glyphs.map((glyph) => glyph.unicode).join(''),
      fontNames: [...new Set<string>(getOperands(OPS.setFont).map(([fontId]) => page.commonObjs.get(fontId).name))],
    });
  }
  await pdf.destroy();
  return pages;
}

/** Prints `html` in Chromium, keeps the PDF in the test's output directory, and reads it back. */
export async function printHtml(browserContext: BrowserContext, html: string, fileName: string) {
  const page = await browserContext.newPage();
  await page.setContent(html);
  const bytes = await page.pdf({ preferCSSPageSize: true, path: test.info().outputPath(fileName) });
  await page.close();
  return parsePdf(new Uint8Array(bytes));
}

export function printDocument(browserContext: BrowserContext, pdfDocument: PdfDocument, context: DocumentContext) {
  return printHtml(browserContext, renderHtml(pdfDocument, context, PRINT_SETUP), pdfDocument.fileName);
}

export function getLines(pages: PdfPage[]) {
  return pages.flatMap((page) => page.lines);
}
