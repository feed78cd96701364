import { createInstance } from 'i18next';

import { formatDecimal } from '@/src/shared/lib/digits';
import { isolateText } from '@/src/shared/lib/direction';
import type { Language } from '@/src/shared/lib/language';

import { en } from './en';
import { fa } from './fa';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so i18next selects `_one` only for 1. Dari's two forms are identical.
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, fa: { translation: fa } },
  initAsync: false,
  // React Native renders strings as text, and the PDF templates escape every value themselves.
  interpolation: { escapeValue: false },
});

// `{{count, digits}}` formats a count, and `{{name, isolate}}` embeds user text.
i18n.services.formatter?.add('digits', (value: number, language) => formatDecimal(value, language as Language));
i18n.services.formatter?.add('isolate', (value: string, language) => isolateText(value, language as Language));
