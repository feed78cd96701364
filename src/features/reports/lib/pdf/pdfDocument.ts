// What a PDF says. The statement, the expense report and the summary each build one, and `renderHtml` lays it out.
import type { Currency } from '@/src/data/records';
import type { DateLabelContext } from '@/src/shared/lib/dateFormat';
import type { DateRange } from '@/src/shared/lib/isoDate';

export interface DocumentContext extends DateLabelContext {
  /** The shop or family name, or empty. */
  reportHeaderName: string;
}

export interface TableColumn {
  heading: string;
  /** A `date` or `figure` column is as wide as its content. The `text` columns share the rest, and wrap. */
  type: 'date' | 'figure' | 'text';
  /** The relative width of a `text` column. Defaults to 1. */
  flex?: number;
}

export interface TableRow<Cell = string | number> {
  /** A number is an amount in minor units, and a string in a `date` column is an ISO date or empty. */
  cells: Cell[];
  variant?: 'muted' | 'total';
}

export interface DocumentTable {
  title?: string;
  columns: TableColumn[];
  rows: TableRow[];
}

export interface KeyFigure {
  label: string;
  /** A number is an amount in minor units. */
  value: string | number;
}

export interface PdfDocument {
  fileName: string;
  /** The kind of document, above the title. */
  overline: string;
  title: string;
  subtitle: string;
  range: DateRange | null;
  currency: Currency;
  /** Shown in boxes on the first page. The last one is emphasized. */
  keyFigures: KeyFigure[];
  /** Sentences between the key figures and the first table. */
  notes: string[];
  tables: DocumentTable[];
}
