import { useNavigation } from 'expo-router';
import { create } from 'zustand';

import { useSettings } from '@/src/providers/BooksContext';
import { useServices } from '@/src/providers/ServicesContext';
import { PDF_MIME_TYPE } from '@/src/services/printer';
import { showToast } from '@/src/shared/feedback/toast';
import { useDateLabelContext } from '@/src/shared/hooks/useDateContext';
import { waitUntilUnlocked } from '@/src/stores/lock';
import { trackSystemUi } from '@/src/stores/systemUi';

import type { DocumentContext, PdfDocument } from '../lib/pdf/pdfDocument';
import { renderHtml } from '../lib/pdf/renderHtml';
import { TimeoutError, waitWithTimeout } from '../lib/timeout';

const RENDER_TIMEOUT_MS = 90_000;

type ExportTarget = 'share' | 'print';

/** `presenting` lasts while the share sheet or the print dialog is open. */
type ExportPhase = 'idle' | 'rendering' | 'presenting';

export type BuildDocument = (context: DocumentContext) => PdfDocument;

interface PdfExport {
  isRendering: boolean;
  /** Never rejects: a failure shows an error toast. A call made while an export is running is ignored. */
  exportPdf(target: ExportTarget): Promise<void>;
}

// Concurrent renders hang, and a render outlives its screen, so all screens share one phase.
const useExportStore = create<{ phase: ExportPhase }>(() => ({ phase: 'idle' }));

function getPhase(): ExportPhase {
  return useExportStore.getState().phase;
}

function setPhase(phase: ExportPhase): void {
  useExportStore.setState({ phase });
}

export function usePdfExport(buildDocument: BuildDocument): PdfExport {
  const { printer, sharing, haptics } = useServices();
  const { reportHeaderName } = useSettings();
  const navigation = useNavigation();
  const context = { ...useDateLabelContext(), reportHeaderName };
  const isRendering = useExportStore((state) => state.phase === 'rendering');

  async function createPdf(): Promise<string> {
    // This comes first, so that the progress is drawn before the layout blocks the thread.
    const setup = await printer.loadSetup();
    const pdfDocument = buildDocument(context);
    await printer.createPdf(renderHtml(pdfDocument, context, setup), pdfDocument.fileName);
    return pdfDocument.fileName;
  }

  async function runExport(target: ExportTarget): Promise<void> {
    setPhase('rendering');
    const fileName = await waitWithTimeout(createPdf(), RENDER_TIMEOUT_MS);
    // The user may have left meanwhile. A system sheet would show the PDF above the lock, or above another screen.
    await waitUntilUnlocked();
    if (!navigation.isFocused()) return;
    setPhase('presenting');
    await trackSystemUi(() =>
      target === 'share' ? sharing.shareFile(fileName, PDF_MIME_TYPE) : printer.printPdf(fileName),
    );
  }

  function showFailure(error: unknown): void {
    haptics.playFeedback('error');
    showToast('error', context.t(error instanceof TimeoutError ? 'reports.export.timedOut' : 'reports.export.failed'));
  }

  async function exportPdf(target: ExportTarget): Promise<void> {
    if (getPhase() !== 'idle') return;
    await runExport(target).catch(showFailure);
    setPhase('idle');
  }

  return { isRendering, exportPdf };
}
