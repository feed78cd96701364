import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { BINARY_MIME_TYPE, type Documents, type PickedDirectory, type PickedFile } from '../documents';
import { hasErrorCode } from './errorCode';
import { appendToLocalFile, expoFileStore } from './fileStore';

const COPY_CHUNK_SIZE = 4 * 1024 * 1024;
/** The name of a copy until it is verified, so that what a kill leaves does not look like a backup. */
const PARTIAL_FILE_NAME = 'incomplete.partial';
/** The codes of Android and of iOS. */
const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/**
 * Android's picker copies on the main thread, which would freeze the app for a large file. But `File.copy` reads
 * nothing from a provider that streams through a pipe, so the attempt after an incomplete copy leaves it to the picker.
 */
let isPickerCopyNeeded = false;

async function pickFile(): Promise<PickedFile | null> {
  const copyToCacheDirectory = isPickerCopyNeeded;
  // Messengers change a file's type, so no type is filtered out.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory })).assets?.[0];
  if (!asset) return null;

  return {
    size: asset.size ?? null,
    async importFile(fileName) {
      const destination = new File(expoFileStore.temporary.getUri(fileName));
      // iOS always hands over a private copy. Anything else is the user's own file, which must stay.
      const isPrivateCopy = copyToCacheDirectory || Platform.OS === 'ios';
      if (isPrivateCopy) await new File(asset.uri).move(destination);
      else await new File(asset.uri).copy(destination);

      isPickerCopyNeeded = !isPrivateCopy && destination.size < (asset.size ?? 1);
      if (isPickerCopyNeeded) throw new Error(`size of the copy must be ${asset.size}, received ${destination.size}`);
    },
  };
}

/** For iOS, which refuses a name that is taken. Android numbers such a name itself. */
function findUnusedName(directory: Directory, fileName: string): string {
  let unusedName = fileName;
  for (let copyNumber = 1; new File(directory, unusedName).exists; copyNumber++) {
    unusedName = fileName.replace(/(\.[^.]*)?$/, `-${copyNumber}$1`);
  }
  return unusedName;
}

function appendToDocument(file: File, bytes: Uint8Array): void {
  // A handle on an Android document drops the object that owns its descriptor, which garbage collection then closes.
  if (Platform.OS === 'android') file.write(bytes, { append: true });
  else appendToLocalFile(file, bytes);
}

function createPickedDirectory(directory: Directory): PickedDirectory {
  const { temporary } = expoFileStore;
  // For an Android document `File.rename` throws, and `File.move` cannot change the name without copying again.
  const canRename = Platform.OS === 'ios';
  return {
    async saveFile(fileName, reportProgress) {
      const size = await temporary.getSize(fileName);
      if (size === null) throw new Error(`fileName=${fileName} must exist in the temporary directory`);
      const initialName = canRename ? findUnusedName(directory, PARTIAL_FILE_NAME) : fileName;
      const destination = directory.createFile(initialName, BINARY_MIME_TYPE);
      try {
        for (let offset = 0; offset < size; offset += COPY_CHUNK_SIZE) {
          await reportProgress(offset / size);
          appendToDocument(destination, await temporary.read(fileName, { offset, length: COPY_CHUNK_SIZE }));
        }
        if (destination.size !== size)
          throw new Error(`size of the copy must be ${size}, received ${destination.size}`);
        if (canRename) destination.rename(findUnusedName(directory, fileName));
      } catch (error) {
        if (destination.exists) destination.delete();
        throw error;
      }
    },
  };
}

async function pickDirectory(): Promise<PickedDirectory | null> {
  try {
    return createPickedDirectory(await Directory.pickDirectoryAsync());
  } catch (error) {
    if (hasErrorCode(error, ...CANCELLATION_CODES)) return null;
    throw error;
  }
}

export const expoDocuments: Documents = { pickFile, pickDirectory };
