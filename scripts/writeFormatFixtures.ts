// Writes the fixtures of the current backup format and database schema. The fixtures of a released version must
// never be written again: they stand for the files on users' phones.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import migrations from '@/src/data/migrations/statements.json';
import { FORMAT_VERSION } from '@/src/features/backup/lib/backupFormat';
import { createFakeServices } from '@/test/fakes/services';
import { createBackupBytes, createCompleteBooks, readRecords, SMALL_VOLUME_CAPACITY } from '@/test/support/backups';

const OUTPUT_DIRECTORY = `test/fixtures/formats/format-${FORMAT_VERSION}-schema-${migrations.length}`;

async function writeFixtures(): Promise<void> {
  const services = await createFakeServices();
  let idCount = 0;
  const createUuid = (): string => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
  const books = await createCompleteBooks({
    services: { ...services, cryptography: { ...services.cryptography, createUuid } },
  });

  const files = {
    'records.json': `${JSON.stringify(await readRecords(books.database), null, 2)}\n`,
    'books.sarjam': await createBackupBytes(books, SMALL_VOLUME_CAPACITY),
    'books.db': services.sqlDriver.exportBytes(),
  };
  // Throws if this version already has fixtures.
  mkdirSync(OUTPUT_DIRECTORY);
  for (const [fileName, content] of Object.entries(files)) writeFileSync(join(OUTPUT_DIRECTORY, fileName), content);
}

void writeFixtures();
