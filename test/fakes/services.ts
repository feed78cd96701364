import initSqlJs from 'sql.js';

import type { Services } from '@/src/services/services';

import { createFakeLifecycle } from './appLifecycle';
import { createFakeClock } from './clock';
import { nodeCryptography } from './cryptography';
import { createFakeLocale } from './deviceLocale';
import { createFakeDocuments } from './documents';
import { createFakeFileStore } from './fileStore';
import { createFakeHaptics } from './haptics';
import { createFakeLinks } from './links';
import { createFakeLockServices } from './lockServices';
import { createFakePhotoPicker } from './photoPicker';
import { createFakePrinter } from './printer';
import { createFakeSharing } from './sharing';
import { createSqlJsDriver } from './sqlJsDriver';

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

/** Returns the services of a phone with a fresh install, or with the database file `databaseBytes`. */
export async function createFakeServices(options: { databaseBytes?: Uint8Array; containerUri?: string } = {}) {
  const files = createFakeFileStore(options.containerUri);
  const clock = createFakeClock();
  return {
    ...createFakeLockServices(),
    clock,
    cryptography: nodeCryptography,
    documents: createFakeDocuments(files),
    files,
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    locale: createFakeLocale(),
    photoPicker: createFakePhotoPicker(),
    printer: createFakePrinter(files),
    sharing: createFakeSharing(files, clock),
    sqlDriver: createSqlJsDriver(await initSqlJs(), options.databaseBytes),
  } satisfies Services;
}
