import type { Database } from '@/src/data/database';
import type { FileStore } from '@/src/services/fileStore';
import type { IsoDate } from '@/src/shared/lib/isoDate';
import type { Language } from '@/src/shared/lib/language';

export const SAMPLE_SEED = 1405;

export interface SampleContext {
  database: Database;
  files: FileStore;
  language: Language;
  today: IsoDate;
}

/** Fills books that First run has just created. */
export type SampleWriter = (context: SampleContext) => Promise<void>;
