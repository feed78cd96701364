import type { PrintSetup } from '@/src/services/printer';
import { COLORS } from '@/src/theme/colors';

import { markup, type Markup } from './markup';
import { BODY_TEXT, HEADER, KEY_FIGURE, PAGE, SECTION_GAP, SUBHEADING_TEXT, TABLE, TITLE_TEXT } from './metrics';

function renderFontFace(base64: string, weight: number): Markup {
  // Neither renderer waits for fonts. With `swap`, a late font gives the system's letters instead of blank text.
  return markup`@font-face {
    font-family: Vazirmatn; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64});
  }`;
}

/**
 * The body has a fixed width, so that lines wrap alike at each renderer's scale. The rules avoid `gap` and logical
 * properties, which an old Android WebView lacks, and backgrounds, which a printer may omit. Figures align right in
 * both directions, so that units stand under units.
 */
export function renderStyleSheet({ fonts, cssPageMargin }: PrintSetup): Markup {
  // The screen's border colour is too pale for a black and white printer.
  const { text, secondaryText, primary, onBrandSecondary: border } = COLORS.light;
  return markup`<style>
    ${renderFontFace(fonts.medium, 400)}
    ${renderFontFace(fonts.bold, 700)}
    @page { size: A4; margin: ${cssPageMargin}pt; }
    * { box-sizing: border-box; margin: 0; }
    body {
      width: ${PAGE.width}px; margin: 0 auto; color: ${text}; overflow-wrap: break-word;
      font: ${BODY_TEXT.fontSize}px/${BODY_TEXT.lineHeight}px Vazirmatn, sans-serif; -webkit-text-size-adjust: none;
    }
    h1 { font-size: ${TITLE_TEXT.fontSize}px; line-height: ${TITLE_TEXT.lineHeight}px; }
    h2, .subheading {
      font-size: ${SUBHEADING_TEXT.fontSize}px; line-height: ${SUBHEADING_TEXT.lineHeight}px; font-weight: 700;
    }
    h2 { height: ${TABLE.titleHeight}px; padding: 0 ${TABLE.cellPaddingX}px; }
    .muted { color: ${secondaryText}; }
    .spread { display: flex; justify-content: space-between; }
    .section { margin-bottom: ${SECTION_GAP}px; }

    .page { position: relative; min-height: ${PAGE.height}px; padding-bottom: ${PAGE.footerHeight}px; }
    .page + .page { page-break-before: always; }
    footer { position: absolute; right: 0; bottom: 0; left: 0; }
    .running-header { height: ${PAGE.runningHeaderHeight}px; white-space: nowrap; }
    .running-header b { max-width: ${HEADER.titleWidth}px; overflow: hidden; text-overflow: ellipsis; }

    .titles { width: ${HEADER.titleWidth}px; }
    .issuer { width: ${HEADER.issuerWidth}px; text-align: end; }
    .issuer .spread { align-items: center; margin-bottom: ${HEADER.rangeGap}px; }
    .issuer .subheading { width: ${HEADER.issuerWidth - HEADER.logoSize - HEADER.logoGap}px; }

    .key-figure {
      height: ${KEY_FIGURE.height}px; padding: 11px ${KEY_FIGURE.padding - 1}px 0; white-space: nowrap;
      border: 1px solid ${border}; border-radius: 14px;
    }
    .key-figure:last-child { border-color: ${primary}; }
    .key-figure b { display: block; line-height: 32px; }

    table { width: 100%; table-layout: fixed; border-spacing: 0; }
    th, td { padding: ${TABLE.cellPaddingY}px ${TABLE.cellPaddingX}px; text-align: start; vertical-align: top; }
    th { height: ${TABLE.headingHeight}px; border-bottom: 2px solid ${primary}; white-space: nowrap; }
    td { border-bottom: 1px solid ${border}; }
    td:last-child, .total td { font-weight: 700; }
    .muted td { font-weight: 400; }
    .total td { padding-bottom: ${TABLE.cellPaddingY - 2}px; border-bottom: 3px double ${primary}; }
    .date, .figure { white-space: nowrap; }
    .figure { text-align: right; font-variant-numeric: tabular-nums; }
  </style>`;
}
