import type { JournalRow } from '@/src/data/repositories/journal';
import { isolateText, joinCaptionParts } from '@/src/shared/lib/direction';
import type { Language } from '@/src/shared/lib/language';
import { getCategoryName } from '@/src/shared/lib/recordNames';

/** Returns the text that names an expense in a list. Without a description, its category's name is the title. */
export function getExpenseDescription(
  { description, category, vendorName }: Pick<JournalRow, 'description' | 'category' | 'vendorName'>,
  language: Language,
): { title: string; subtitle: string } {
  const categoryName = getCategoryName(category, language);
  return {
    title: isolateText(description || categoryName, language),
    subtitle: joinCaptionParts([description ? categoryName : null, vendorName], language),
  };
}
