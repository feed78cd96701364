import type { PropsWithChildren, ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_ICON_NAMES } from '@/src/data/presets';
import { SectionHeader } from '@/src/shared/layout/SectionHeader';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { Touchable } from '@/src/shared/ui/Touchable';
import { CATEGORY_COLORS, getTint } from '@/src/theme/categoryColors';
import { defineStyles } from '@/src/theme/defineStyles';
import { radii, sizes, spacing } from '@/src/theme/tokens';

import type { CategoryFormValues } from '../hooks/useCategoryForm';

const COLOR_NAMES = Object.keys(CATEGORY_COLORS) as (keyof typeof CATEGORY_COLORS)[];

interface FieldProps {
  control: Control<CategoryFormValues>;
}

export function CategoryColorField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'color' }).field;
  return (
    <ChoiceGrid title={t('categories.color')}>
      {COLOR_NAMES.map((colorName) => {
        const color = CATEGORY_COLORS[colorName];
        const isSelected = color === value;
        return (
          <Choice
            key={color}
            label={t(`categories.colors.${colorName}`)}
            isSelected={isSelected}
            onPress={() => onChange(color)}
          >
            <View style={[styles.frame, styles.roundFrame, isSelected && { borderColor: color }]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {isSelected && <Icon name="check-bold" size={18} color="surface" />}
              </View>
            </View>
          </Choice>
        );
      })}
    </ChoiceGrid>
  );
}

export function CategoryIconField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'icon' }).field;
  const color = useWatch({ control, name: 'color' });
  return (
    <ChoiceGrid title={t('categories.icon')}>
      {CATEGORY_ICON_NAMES.map((icon) => {
        const isSelected = icon === value;
        return (
          <Choice
            key={icon}
            label={t(`categories.icons.${icon}`)}
            isSelected={isSelected}
            onPress={() => onChange(icon)}
          >
            <View style={[styles.frame, isSelected && { borderColor: color, backgroundColor: getTint(color) }]}>
              <Icon name={icon} size={24} color="secondaryText" hexColor={isSelected ? color : undefined} />
            </View>
          </Choice>
        );
      })}
    </ChoiceGrid>
  );
}

function ChoiceGrid({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const styles = useStyles();
  return (
    <>
      <SectionHeader title={title} />
      <Card role="radiogroup" aria-label={title} style={styles.grid}>
        {children}
      </Card>
    </>
  );
}

interface ChoiceProps extends PropsWithChildren {
  /** The accessible name. */
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function Choice({ label, isSelected, onPress, children }: ChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-label={label} aria-checked={isSelected} style={styles.cell} onPress={onPress}>
      {children}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  // Five cells a row. The basis is under 20%, so that rounding never wraps the fifth.
  cell: { flexBasis: '19%', flexGrow: 1, height: sizes.control, alignItems: 'center', justifyContent: 'center' },
  frame: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  roundFrame: { borderRadius: radii.pill },
  swatch: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
