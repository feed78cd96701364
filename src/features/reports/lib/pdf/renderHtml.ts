import type { PrintSetup } from '@/src/services/printer';
import { formatDate } from '@/src/shared/lib/dateFormat';
import { getDirection } from '@/src/shared/lib/direction';

import { createCellFormatter } from './cellFormat';
import { markup, type Markup } from './markup';
import { TABLE } from './metrics';
import { estimateFirstHeaderHeight, renderFirstHeader, renderRunningHeader } from './pageHeader';
import { paginateTables } from './pagination';
import type { DocumentContext, PdfDocument } from './pdfDocument';
import { renderStyleSheet } from './styleSheet';
import { type ColumnLayout, layOutTable, type RowLayout, type TableLayout } from './tableLayout';

function renderHeading({ heading, type, width }: ColumnLayout): Markup {
  return markup`<th class="${type}" style="width: ${width + 2 * TABLE.cellPaddingX}px">${heading}</th>`;
}

function renderRow(row: RowLayout, columns: ColumnLayout[]): Markup {
  const cells = columns.map(({ type }, index) => markup`<td class="${type}">${row.cells[index] ?? ''}</td>`);
  return markup`<tr class="${row.variant ?? ''}">${cells}</tr>`;
}

function renderTable({ title, fontSize, columns, rows }: TableLayout): Markup {
  return markup`${title ? markup`<h2>${title}</h2>` : ''}
    <table class="section" style="font-size: ${fontSize}px">
      <thead><tr>${columns.map(renderHeading)}</tr></thead>
      <tbody>${rows.map((row) => renderRow(row, columns))}</tbody>
    </table>`;
}

/** Returns `pdfDocument` as self-contained HTML, split into pages. */
export function renderHtml(pdfDocument: PdfDocument, context: DocumentContext, setup: PrintSetup): string {
  const { language, today, t } = context;
  const formatCell = createCellFormatter(pdfDocument, language);
  const pages = paginateTables(
    pdfDocument.tables.map((table) => layOutTable(table, formatCell)),
    estimateFirstHeaderHeight(pdfDocument, context),
  );
  const runningHeader = renderRunningHeader(pdfDocument, context);
  const generationLabel = t('reports.pdf.generatedOn', { date: formatDate(today, language) });

  const sections = pages.map(
    (tables, index) => markup`<section class="page">
      ${index === 0 ? renderFirstHeader(pdfDocument, context, formatCell) : runningHeader}
      ${tables.map(renderTable)}
      <footer class="spread muted">
        <p>${generationLabel}</p>
        <p>${t('reports.pdf.pageNumber', { number: index + 1, total: pages.length })}</p>
      </footer>
    </section>`,
  );

  return markup`<!DOCTYPE html>
    <html lang="${language}" dir="${getDirection(language)}">
      <head><meta charset="utf-8"><title>${pdfDocument.fileName}</title>${renderStyleSheet(setup)}</head>
      <body>${sections}</body>
    </html>`.html;
}
