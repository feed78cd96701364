import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import type { FieldPathByValue, FieldValues, PathValue, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Currency } from '@/src/data/records';
import { useServices } from '@/src/providers/ServicesContext';
import { useLanguage } from '@/src/stores/language';
import { defineStyles } from '@/src/theme/defineStyles';
import { GRID_FONT_SCALE_LIMIT, radii, sizes, spacing } from '@/src/theme/tokens';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { type AmountKey, applyAmountKey } from '../lib/amountEditing';
import { DECIMAL_SEPARATORS, localizeDigits } from '../lib/digits';
import { LEFT_TO_RIGHT_LAYOUT } from '../lib/direction';
import { getAmountFormat } from '../lib/recordNames';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const KEY_ROWS: AmountKey[][] = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', '×'],
  ['7', '8', '9', '−'],
  ['.', '0', '000', '+'],
];

const FUNCTION_KEYS: Partial<Record<AmountKey, { icon: IconName; labelKey: ParseKeys }>> = {
  backspace: { icon: 'backspace-outline', labelKey: 'common.keypad.backspace' },
  '×': { icon: 'close', labelKey: 'common.keypad.multiply' },
  '−': { icon: 'minus', labelKey: 'common.keypad.subtract' },
  '+': { icon: 'plus', labelKey: 'common.keypad.add' },
};

export const KEY_GAP = 6;
/** Each key's touch target takes half of the gap. */
const KEY_INSET = KEY_GAP / 2;

interface CalculatorKeypadProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** The `AmountField` that the keys edit. */
  name: FieldPathByValue<Values, string>;
  currency: Currency;
}

/** The amount keypad. It does not subscribe to the form, so a key re-renders the amount only. */
export function CalculatorKeypad<Values extends FieldValues, Output>({
  form,
  name,
  currency,
}: CalculatorKeypadProps<Values, Output>): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const rowHeight = sizes.touchTarget + (useIsShortWindow() ? 0 : KEY_GAP);

  function setText(text: string): void {
    haptics.playFeedback('selection');
    form.setValue(name, text as PathValue<Values, typeof name>, { shouldDirty: true });
    if (form.getFieldState(name).invalid) form.clearErrors(name);
  }

  return (
    <View style={[styles.keypad, LEFT_TO_RIGHT_LAYOUT]}>
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height: rowHeight }]}>
          {keys.map((key) => (
            <KeypadKey
              key={key}
              amountKey={key}
              onPress={() => setText(applyAmountKey(form.getValues(name), key, getAmountFormat(currency)))}
              onLongPress={key === 'backspace' ? () => setText('') : undefined}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface KeypadKeyProps {
  amountKey: AmountKey;
  onPress(): void;
  onLongPress?(): void;
}

function KeypadKey({ amountKey, onPress, onLongPress }: KeypadKeyProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const isShortWindow = useIsShortWindow();
  const functionKey = FUNCTION_KEYS[amountKey];
  const isDecimalPoint = amountKey === '.';
  const labelKey = isDecimalPoint ? 'common.keypad.decimalPoint' : functionKey?.labelKey;

  return (
    <Touchable aria-label={labelKey && t(labelKey)} style={styles.target} onPress={onPress} onLongPress={onLongPress}>
      <View style={[styles.key, functionKey && styles.functionKey]}>
        {functionKey ? (
          <Icon name={functionKey.icon} size={22} color="primary" />
        ) : (
          <AppText
            variant="title"
            maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
            style={[styles.digit, isShortWindow && amountKey === '000' && styles.narrowDigits]}
          >
            {isDecimalPoint ? DECIMAL_SEPARATORS[language] : localizeDigits(amountKey, language)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  keypad: { margin: -KEY_INSET },
  row: { flexDirection: 'row' },
  target: { flex: 1, padding: KEY_INSET },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  functionKey: { backgroundColor: colors.primaryTint },
  // The font draws its digits above the middle of the line.
  digit: { fontSize: 22, lineHeight: 32, marginTop: spacing.xs },
  narrowDigits: { fontSize: 18 },
}));
