import { defineStyles } from '@/src/theme/defineStyles';
import { radii, sizes, spacing } from '@/src/theme/tokens';

/** The bordered box that text, search and select fields share. */
export const useFieldStyles = defineStyles((colors) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  /** Gives neighbouring fields in `Columns` the same height. */
  stretched: { flexGrow: 1 },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.negative },
  // The font draws above the middle of its line, so even padding would crowd the label against the border.
  body: { flex: 1, justifyContent: 'center', paddingTop: 7, paddingBottom: 1 },
}));
