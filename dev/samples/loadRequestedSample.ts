import { clear } from 'idb-keyval';

import { openDatabase } from '@/src/data/database';
import { initializeBooks } from '@/src/data/repositories/settings';
import { systemClock } from '@/src/services/clock';
import { expoCryptography } from '@/src/services/expo/cryptography';
import { getDirection } from '@/src/shared/lib/direction';
import { convertToIsoDate } from '@/src/shared/lib/isoDate';

import { saveLayoutDirection } from '../services/deviceLocale';
import { clearSavedPhotos, createBrowserFileStore } from '../services/fileStore';
import { createMemorySqlDriver, saveDatabaseFile } from '../services/sqlDriver';
import { writeExtremeSample } from './extremes';
import { writeGeneratedSample } from './generatedSample';
import { writeLongStatementSample } from './longStatement';
import type { SampleWriter } from './sampleContext';
import { writeShopSample } from './shop';

const SAMPLE_WRITERS: Record<string, SampleWriter> = {
  empty: async () => {},
  shop: writeShopSample,
  extremes: writeExtremeSample,
  longStatement: writeLongStatementSample,
  small: (context) => writeGeneratedSample(context, 'small'),
  large: (context) => writeGeneratedSample(context, 'large'),
};

/**
 * Replaces the saved books with the sample that `?sample=` names, in the language that `&language=` names.
 * Any other name, such as `none`, leaves a fresh install.
 */
export async function loadRequestedSample(url: URL): Promise<void> {
  const sampleName = url.searchParams.get('sample');
  const language = url.searchParams.get('language') === 'fa' ? 'fa' : 'en';
  if (sampleName === null) return;

  await Promise.all([clear(), clearSavedPhotos()]);
  saveLayoutDirection(getDirection(language));

  const writeSample = SAMPLE_WRITERS[sampleName];
  if (writeSample) {
    const [sqlDriver, files] = await Promise.all([createMemorySqlDriver(), createBrowserFileStore()]);
    const database = await openDatabase({ sqlDriver, files, clock: systemClock, cryptography: expoCryptography });
    await initializeBooks(database, language);
    await writeSample({ database, files, language, today: convertToIsoDate(systemClock.getCurrentTime()) });
    await saveDatabaseFile(sqlDriver);
  }
}
