import type { FormatCell } from './cellFormat';
import { BODY_TEXT, PAGE, TABLE } from './metrics';
import type { DocumentTable, TableColumn, TableRow } from './pdfDocument';
import { estimateTextHeight } from './textEstimate';

/** As a fraction of the font size. A Dari digit is slightly wider, and its separators make up for that. */
const FIGURE_CHARACTER_WIDTH = 0.64;

/** The text columns keep at least this width. A table of very large amounts takes a smaller font instead. */
const MIN_TEXT_WIDTH = 170;

/** In characters. Columns of small amounts would otherwise crowd together. */
const MIN_FIGURE_LENGTH = 9;

const ROW_BORDER_WIDTH = 1;

export interface ColumnLayout extends TableColumn {
  /** CSS pixels, without the cell padding. */
  width: number;
}

export interface RowLayout extends TableRow<string> {
  /** An upper estimate, in CSS pixels. */
  height: number;
}

export interface TableLayout {
  title?: string;
  fontSize: number;
  columns: ColumnLayout[];
  rows: RowLayout[];
}

function sumNumbers(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function layOutColumns(columns: TableColumn[], rows: TableRow<string>[]): Pick<TableLayout, 'fontSize' | 'columns'> {
  const columnSizes = columns.map((column, index) => {
    if (column.type === 'text') return { column, relativeWidth: 0, flex: column.flex ?? 1 };
    const maxLength = rows.reduce((max, row) => Math.max(max, row.cells[index]?.length ?? 0), column.heading.length);
    return { column, relativeWidth: Math.max(maxLength, MIN_FIGURE_LENGTH) * FIGURE_CHARACTER_WIDTH, flex: 0 };
  });

  const availableWidth = PAGE.width - columns.length * 2 * TABLE.cellPaddingX;
  const totalRelativeWidth = sumNumbers(columnSizes.map((size) => size.relativeWidth));
  const fontSize = Math.min(BODY_TEXT.fontSize, Math.floor((availableWidth - MIN_TEXT_WIDTH) / totalRelativeWidth));
  const flexUnit = (availableWidth - totalRelativeWidth * fontSize) / sumNumbers(columnSizes.map((size) => size.flex));

  return {
    fontSize,
    columns: columnSizes.map(({ column, relativeWidth, flex }) => ({
      ...column,
      width: Math.floor(relativeWidth * fontSize + flex * flexUnit),
    })),
  };
}

/** Formats the cells of `table`, and sizes its columns and rows. */
export function layOutTable(table: DocumentTable, formatCell: FormatCell): TableLayout {
  const rows = table.rows.map(({ cells, variant }) => ({
    variant,
    cells: table.columns.map((column, index) => formatCell(cells[index] ?? '', column.type)),
  }));
  const { fontSize, columns } = layOutColumns(table.columns, rows);
  const textMetrics = { ...BODY_TEXT, fontSize };

  function estimateRowHeight(cells: string[]): number {
    const cellHeights = columns.map(({ type, width }, index) =>
      type === 'text' ? estimateTextHeight(cells[index] ?? '', width, textMetrics) : textMetrics.lineHeight,
    );
    return Math.max(...cellHeights) + 2 * TABLE.cellPaddingY + ROW_BORDER_WIDTH;
  }

  return {
    title: table.title,
    fontSize,
    columns,
    rows: rows.map((row) => ({ ...row, height: estimateRowHeight(row.cells) })),
  };
}
