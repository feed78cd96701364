import type { TFunction } from 'i18next';

import type { LedgerRow } from '@/src/data/repositories/ledgerRows';
import { joinCaptionParts } from '@/src/shared/lib/direction';
import type { Language } from '@/src/shared/lib/language';
import { getCategoryName } from '@/src/shared/lib/recordNames';

export interface EntryDescription {
  title: string;
  /** Absent where it would repeat the title. */
  subtitle?: string;
}

/** Returns the text that names a row in a ledger or a statement. */
export function getEntryDescription(
  { kind, note, category, otherAccountName }: Pick<LedgerRow, 'kind' | 'note' | 'category' | 'otherAccountName'>,
  { t, language }: { t: TFunction; language: Language },
): EntryDescription {
  if (otherAccountName !== null) {
    return {
      title: t(`transfers.entryTitles.${kind}`, { name: otherAccountName }),
      subtitle: joinCaptionParts([t('transfers.title'), note], language),
    };
  }
  if (category !== null) {
    const categoryName = getCategoryName(category, language);
    return note ? { title: note, subtitle: categoryName } : { title: categoryName, subtitle: t('entries.expense') };
  }
  const kindName = t(`entries.kinds.${kind}`);
  return note ? { title: note, subtitle: kindName } : { title: kindName };
}
