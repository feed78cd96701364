/** A4, in points. */
export const PAPER = { width: 595, height: 842, margin: 36 } as const;

export const PDF_MIME_TYPE = 'application/pdf';

/** What a document's style sheet needs from the platform. */
export interface PrintSetup {
  /** TrueType files in base64. The renderer cannot load a local URL. */
  fonts: { medium: string; bold: string };
  /** The `@page` margin in points. It is 0 where the renderer applies `PAPER.margin` itself. */
  cssPageMargin: number;
}

export interface Printer {
  loadSetup(): Promise<PrintSetup>;
  /**
   * Renders `html` on `PAPER` as the PDF `fileName` of the temporary directory, replacing a file of that name.
   * It never settles if the system kills the renderer, so the caller needs a timeout.
   */
  createPdf(html: string, fileName: string): Promise<void>;
  /**
   * Opens the print dialog for a PDF from `createPdf`, which becomes a `SharedFile`. It resolves alike when printed or
   * cancelled.
   */
  printPdf(fileName: string): Promise<void>;
}
