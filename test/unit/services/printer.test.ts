import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { expoFileStore } from '@/src/services/expo/fileStore';
import { expoPrinter } from '@/src/services/expo/printer';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const FILE_NAME = 'Statement.pdf';

function writeCacheFile(fileName: string, text: string) {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  return file.uri;
}

const getPdfUri = () => expoFileStore.temporary.getUri(FILE_NAME);
const readPrintedFile = () => new File(jest.mocked(printAsync).mock.lastCall![0].uri!).text();

async function printHtml(html: string) {
  await expoPrinter.createPdf(html, FILE_NAME);
  await expoPrinter.printPdf(FILE_NAME);
}

beforeEach(() => {
  jest.mocked(printAsync).mockReset();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
    uri: writeCacheFile('generated-uuid.pdf', `PDF of ${options?.html}`),
    numberOfPages: 1,
  }));
  // As in an Android release build: a resource name, and no file until it is downloaded.
  const asset = {
    uri: 'assets_fonts_vazirmatn',
    localUri: null,
    downloadAsync: async () => ({ localUri: writeCacheFile('ExponentAsset.ttf', 'font') }),
  };
  jest.mocked(Asset.fromModule).mockReturnValue(asset as Asset);
});

test('reads the bundled fonts as base64', async () => {
  expect((await expoPrinter.loadSetup()).fonts).toEqual({ medium: btoa('font'), bold: btoa('font') });
});

test('leaves the margin to the style sheet on Android only', async () => {
  expect((await expoPrinter.loadSetup()).cssPageMargin).toBe(Platform.select({ android: 36, ios: 0 }));
});

test('renders A4 with margins, at a text size that ignores the system setting', async () => {
  await expoPrinter.createPdf('<p>', FILE_NAME);
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

test('replaces an earlier PDF of the same name in the temporary directory', async () => {
  await expoPrinter.createPdf('first', FILE_NAME);
  await expoPrinter.createPdf('second', FILE_NAME);
  expect(await new File(getPdfUri()).text()).toBe('PDF of second');
});

test('leaves no copy of the PDF outside the temporary directory', async () => {
  await expoPrinter.createPdf('<p>', FILE_NAME);
  expect(new File(Paths.cache, 'generated-uuid.pdf').exists).toBe(false);
});

test('prints the PDF file, so that paper matches what is shared', async () => {
  await printHtml('first');
  expect(await readPrintedFile()).toBe('PDF of first');
});

test('a later PDF of the same name leaves the printed file unchanged', async () => {
  await printHtml('first');
  await expoPrinter.createPdf('second', FILE_NAME);
  expect(await readPrintedFile()).toBe('PDF of first');
});

test('resolves when iOS reports that the print dialog was cancelled', async () => {
  jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await expect(printHtml('<p>')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_PRINTING_JOB_FAILED' });
  jest.mocked(printAsync).mockRejectedValue(error);
  await expect(printHtml('<p>')).rejects.toBe(error);
});
