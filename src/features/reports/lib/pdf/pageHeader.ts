import { type Calendar, getCalendar } from '@/src/shared/lib/calendar';
import { formatDate } from '@/src/shared/lib/dateFormat';
import { isolateText, joinCaptionParts } from '@/src/shared/lib/direction';
import { getFittingFontSize } from '@/src/shared/lib/figureWidth';
import type { DateRange } from '@/src/shared/lib/isoDate';
import { getOtherLanguage } from '@/src/shared/lib/language';
import { LOGO_EQUALS_SIGN, LOGO_ROTATION, LOGO_SQUARE } from '@/src/shared/lib/logo';
import { COLORS } from '@/src/theme/colors';

import type { FormatCell } from './cellFormat';
import { markup, type Markup } from './markup';
import { BODY_TEXT, HEADER, KEY_FIGURE, PAGE, SECTION_GAP, SUBHEADING_TEXT, TITLE_TEXT } from './metrics';
import type { DocumentContext, KeyFigure, PdfDocument } from './pdfDocument';
import { estimateTextHeight } from './textEstimate';

function getIssuerName({ reportHeaderName, language, t }: DocumentContext): string {
  return isolateText(reportHeaderName, language) || t('common.appName');
}

function formatRange(range: DateRange | null, calendar: Calendar, { language, t }: DocumentContext): string {
  if (range === null) return t('dates.presets.allTime');
  const start = formatDate(range.start, language, { calendar });
  const end = formatDate(range.end, language, { calendar });
  return start === end ? start : t('dates.range', { start, end });
}

function renderLogo(): Markup {
  const { accent, brandSurface } = COLORS.light;
  const { x, y, width, height, rx } = LOGO_SQUARE;
  const square = markup`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${accent}"/>`;
  return markup`<svg width="${HEADER.logoSize}" height="${HEADER.logoSize}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="30" fill="${brandSurface}"/>
    ${square}<g transform="${LOGO_ROTATION}">${square}</g>
    <path d="${LOGO_EQUALS_SIGN.d}" stroke="${brandSurface}" stroke-width="${LOGO_EQUALS_SIGN.strokeWidth}"
      stroke-linecap="round"/>
  </svg>`;
}

function renderKeyFigures(keyFigures: KeyFigure[], formatCell: FormatCell): Markup {
  const boxWidth = Math.floor((PAGE.width + KEY_FIGURE.gap) / keyFigures.length - KEY_FIGURE.gap);
  const boxes = keyFigures.map(({ label, value }) => {
    const figure = formatCell(value, 'figure');
    const fontSize = getFittingFontSize(figure, boxWidth - 2 * KEY_FIGURE.padding, KEY_FIGURE.fontSize);
    return markup`<div class="key-figure" style="width: ${boxWidth}px">
      <p class="muted">${label}</p><b style="font-size: ${fontSize}px">${figure}</b>
    </div>`;
  });
  return markup`<div class="spread section">${boxes}</div>`;
}

/** Renders all that precedes the first table: the titles, the range in both calendars, key figures and notes. */
export function renderFirstHeader(pdfDocument: PdfDocument, context: DocumentContext, formatCell: FormatCell): Markup {
  const { overline, title, subtitle, range, keyFigures, notes } = pdfDocument;
  const { language } = context;
  return markup`<header class="spread section">
      <div class="titles">
        <p class="subheading muted">${overline}</p>
        <h1>${isolateText(title, language)}</h1>
        <p class="muted">${subtitle}</p>
      </div>
      <div class="issuer">
        <div class="spread"><p class="subheading">${getIssuerName(context)}</p>${renderLogo()}</div>
        <p><b>${formatRange(range, getCalendar(language), context)}</b></p>
        <p class="muted">${range ? formatRange(range, getCalendar(getOtherLanguage(language)), context) : ''}</p>
      </div>
    </header>
    ${renderKeyFigures(keyFigures, formatCell)}
    ${notes.length > 0 ? markup`<div class="section">${notes.map((note) => markup`<p>${note}</p>`)}</div>` : ''}`;
}

/** Returns an upper estimate of the height of `renderFirstHeader`, in CSS pixels. */
export function estimateFirstHeaderHeight(pdfDocument: PdfDocument, context: DocumentContext): number {
  const { overline, title, subtitle, notes } = pdfDocument;
  const { titleWidth, issuerWidth, logoSize, logoGap, rangeGap } = HEADER;
  const titlesHeight =
    estimateTextHeight(overline, titleWidth, SUBHEADING_TEXT) +
    estimateTextHeight(title, titleWidth, TITLE_TEXT) +
    estimateTextHeight(subtitle, titleWidth, BODY_TEXT);
  const nameHeight = estimateTextHeight(getIssuerName(context), issuerWidth - logoSize - logoGap, SUBHEADING_TEXT);
  const issuerHeight = Math.max(nameHeight, logoSize) + rangeGap + 2 * BODY_TEXT.lineHeight;
  const notesHeight = notes.reduce((height, note) => height + estimateTextHeight(note, PAGE.width, BODY_TEXT), 0);
  const sectionCount = notes.length > 0 ? 3 : 2;
  return Math.max(titlesHeight, issuerHeight) + KEY_FIGURE.height + notesHeight + sectionCount * SECTION_GAP;
}

/** Renders the line that identifies each page after the first. */
export function renderRunningHeader({ overline, title, range }: PdfDocument, context: DocumentContext): Markup {
  return markup`<header class="spread running-header">
    <b>${joinCaptionParts([overline, title], context.language)}</b>
    <p class="muted">${formatRange(range, getCalendar(context.language), context)}</p>
  </header>`;
}
