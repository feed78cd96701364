import { BINARY_MIME_TYPE } from '@/src/services/documents';
import { deleteExpiredSharedFiles, deleteLastSharedFileIfSpaceIsLow } from '@/src/services/sharedFileRetention';

import { createFakeServices, type FakeServices } from '../fakes/services';

const MINUTE_MS = 60_000;
const FILE_SIZE = 1_000;
const ENOUGH_SPACE = 500 * 1024 * 1024 + FILE_SIZE;
const LOW_SPACE = ENOUGH_SPACE - 1;

let services: FakeServices;

beforeEach(async () => {
  services = await createFakeServices();
});

async function shareFiles(...fileNames: string[]) {
  for (const fileName of fileNames) {
    await services.files.temporary.write(fileName, new Uint8Array(FILE_SIZE));
    await services.sharing.shareFile(fileName, BINARY_MIME_TYPE);
  }
}

const listFileNames = () => services.sharing.sharedFiles.map((file) => file.fileName);

describe('deleteExpiredSharedFiles', () => {
  test.each([
    { ageMinutes: 24 * 60 - 1, freeSpace: ENOUGH_SPACE, expectedCount: 1 },
    { ageMinutes: 24 * 60 - 1, freeSpace: null, expectedCount: 1 },
    { ageMinutes: 24 * 60, freeSpace: ENOUGH_SPACE, expectedCount: 0 },
    { ageMinutes: 59, freeSpace: LOW_SPACE, expectedCount: 1 },
    { ageMinutes: 60, freeSpace: LOW_SPACE, expectedCount: 0 },
    { ageMinutes: -5, freeSpace: ENOUGH_SPACE, expectedCount: 1 },
    { ageMinutes: -24 * 60, freeSpace: ENOUGH_SPACE, expectedCount: 0 },
  ])(
    'keeps $expectedCount of one file at ageMinutes=$ageMinutes and freeSpace=$freeSpace',
    async ({ ageMinutes, freeSpace, expectedCount }) => {
      await shareFiles('a');
      services.clock.advanceTime(ageMinutes * MINUTE_MS);
      services.files.getFreeSpace = async () => freeSpace;
      await deleteExpiredSharedFiles(services);
      expect(listFileNames()).toHaveLength(expectedCount);
    },
  );

  test('keeps the newer file once deleting the older one has freed enough space', async () => {
    await shareFiles('a', 'b');
    services.clock.advanceTime(60 * MINUTE_MS);
    services.files.getFreeSpace = async () => (listFileNames().length > 1 ? LOW_SPACE : ENOUGH_SPACE);
    await deleteExpiredSharedFiles(services);
    expect(listFileNames()).toEqual(['b']);
  });
});

describe('deleteLastSharedFileIfSpaceIsLow', () => {
  test.each([
    [ENOUGH_SPACE, ['a', 'b']],
    [LOW_SPACE, ['a']],
  ])('with %d bytes free keeps %j', async (freeSpace, expectedFileNames) => {
    await shareFiles('a', 'b');
    services.files.getFreeSpace = async () => freeSpace;
    await deleteLastSharedFileIfSpaceIsLow(services);
    expect(listFileNames()).toEqual(expectedFileNames);
  });
});
