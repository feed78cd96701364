import { systemClock } from '../clock';
import type { Services } from '../services';
import { expoLifecycle } from './appLifecycle';
import { expoBiometrics } from './biometrics';
import { expoCryptography } from './cryptography';
import { expoLocale } from './deviceLocale';
import { expoDocuments } from './documents';
import { expoFileStore } from './fileStore';
import { expoHaptics } from './haptics';
import { expoLinks } from './links';
import { expoPhotoPicker } from './photoPicker';
import { expoPrinter } from './printer';
import { expoScreenPrivacy } from './screenPrivacy';
import { expoSecureStore } from './secureStore';
import { expoSharing } from './sharing';
import { expoSqlDriver } from './sqlDriver';

export function createDeviceServices(): Services {
  return {
    biometrics: expoBiometrics,
    clock: systemClock,
    cryptography: expoCryptography,
    documents: expoDocuments,
    files: expoFileStore,
    haptics: expoHaptics,
    lifecycle: expoLifecycle,
    links: expoLinks,
    locale: expoLocale,
    photoPicker: expoPhotoPicker,
    printer: expoPrinter,
    screenPrivacy: expoScreenPrivacy,
    secureStore: expoSecureStore,
    sharing: expoSharing,
    sqlDriver: expoSqlDriver,
  };
}
