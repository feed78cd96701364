import { replaceBooks } from '@/src/data/repositories/snapshot';

import { BOOK_SIZES, generateBooks } from './generatedBooks';
import { SAMPLE_SEED, type SampleContext } from './sampleContext';

/** Loads the benchmark's books of `sizeName`, without their photos. */
export function writeGeneratedSample(
  { database, today }: SampleContext,
  sizeName: keyof typeof BOOK_SIZES,
): Promise<void> {
  const records = generateBooks({ ...BOOK_SIZES[sizeName], seed: SAMPLE_SEED, lastDate: today });
  return replaceBooks(database, (insertRecords) => insertRecords({ ...records, receiptPhotos: [] }));
}
