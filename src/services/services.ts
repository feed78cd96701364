import type { AppLifecycle } from './appLifecycle';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { DeviceLocale } from './deviceLocale';
import type { Documents } from './documents';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { Links } from './links';
import type { PhotoPicker } from './photoPicker';
import type { Printer } from './printer';
import type { ScreenPrivacy } from './screenPrivacy';
import type { SecureStore } from './secureStore';
import type { Sharing } from './sharing';
import type { SqlDriver } from './sqlDriver';

/** Everything that touches the phone. The entry point hands one set to the app. */
export interface Services {
  biometrics: Biometrics;
  clock: Clock;
  cryptography: Cryptography;
  documents: Documents;
  files: FileStore;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  links: Links;
  locale: DeviceLocale;
  photoPicker: PhotoPicker;
  printer: Printer;
  screenPrivacy: ScreenPrivacy;
  secureStore: SecureStore;
  sharing: Sharing;
  sqlDriver: SqlDriver;
}
