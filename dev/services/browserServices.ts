import { expoCryptography } from '@/src/services/expo/cryptography';
import type { Services } from '@/src/services/services';
import { createFakeHaptics } from '@/test/fakes/haptics';

import { browserLifecycle } from './appLifecycle';
import { browserClock } from './clock';
import { browserLocale } from './deviceLocale';
import { createBrowserDocuments } from './documents';
import { createBrowserFileStore } from './fileStore';
import { browserLinks } from './links';
import { createBrowserLockServices } from './lockServices';
import { browserPhotoPicker } from './photoPicker';
import { createBrowserPrinter } from './printer';
import { createBrowserSharing } from './sharing';
import { createBrowserSqlDriver } from './sqlDriver';
import { addSimulatedFaults } from './sqlFaults';

export async function createBrowserServices(): Promise<Services> {
  const files = await createBrowserFileStore();
  return {
    ...createBrowserLockServices(),
    clock: browserClock,
    cryptography: expoCryptography,
    documents: createBrowserDocuments(files),
    files,
    haptics: createFakeHaptics(),
    lifecycle: browserLifecycle,
    links: browserLinks,
    locale: browserLocale,
    photoPicker: browserPhotoPicker,
    printer: createBrowserPrinter(),
    sharing: createBrowserSharing(files),
    sqlDriver: addSimulatedFaults(await createBrowserSqlDriver()),
  };
}
