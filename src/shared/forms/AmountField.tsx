import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import type { Currency } from '@/src/data/records';
import { useLanguage } from '@/src/stores/language';
import { sizes } from '@/src/theme/tokens';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { getAmountDisplay } from '../lib/amountEditing';
import { parseAmount } from '../lib/amountParser';
import { prefixSign } from '../lib/money';
import { getAmountFormat, getCurrencyUnit } from '../lib/recordNames';
import { AppText } from '../ui/AppText';
import { MainFigure } from '../ui/MainFigure';
import { findTypedAmount, getAmountErrorCode } from './amountTextField';
import type { FieldBinding } from './fieldBinding';
import { FieldMessage } from './FieldMessage';
import { useScrollToField } from './FormScrollView';

interface AmountFieldProps {
  /** The accessible name. */
  label: string;
  currency: Currency;
  /** A smaller figure at the end edge, for a form with more than one main field. */
  isCompact?: boolean;
  /** Shows the figure as a negative balance. The text holds the magnitude. */
  isNegative?: boolean;
  autoFocus?: boolean;
  onFocus?(): void;
}

/** Returns the error to show while typing. An empty or zero amount is only unfinished. */
function findLiveErrorCode(text: string, currency: Currency): string | undefined {
  const result = parseAmount(text, { ...getAmountFormat(currency), allowZero: true });
  return result.isValid || result.reason === 'empty' ? undefined : getAmountErrorCode(result.reason, currency);
}

/**
 * Shows the typed amount with grouping, or an expression with its result. A real text input lies over the figure
 * and holds the text as typed, so that paste, a hardware keyboard and screen readers work.
 */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  currency,
  isCompact = false,
  isNegative = false,
  autoFocus,
  onFocus,
}: AmountFieldProps & FieldBinding<Values, Output>): ReactNode {
  const language = useLanguage();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const { figure, expression } = getAmountDisplay(value, getAmountFormat(currency), language);
  const showMinusSign = isNegative && findTypedAmount(value, currency) !== null;
  const unsignedColor = value === '' ? 'secondaryText' : 'text';
  const mainVariant = useIsShortWindow() ? 'mainAmount' : 'formAmount';
  const scrollToField = useScrollToField();
  const fieldRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  // The keypad stays in view while the form scrolls, so a key must bring the amount back.
  const previousValueRef = useRef(value);
  useEffect(() => {
    if (value !== previousValueRef.current) scrollToField(fieldRef);
    previousValueRef.current = value;
  }, [value, scrollToField]);

  // Android keeps the keyboard of the previous field open when this one takes the focus, by a tap or from the form.
  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      inputRef.current?.focus();
      scrollToField(fieldRef);
    },
  }));

  return (
    <View ref={fieldRef} style={isCompact ? styles.compactField : styles.field}>
      <View style={styles.figure}>
        <View aria-hidden={expression === null}>
          <MainFigure
            figure={showMinusSign ? prefixSign('−', figure, language) : figure}
            unit={getCurrencyUnit(currency, language)}
            variant={isCompact ? 'title' : mainVariant}
            color={showMinusSign ? 'negative' : unsignedColor}
            justify={isCompact ? 'flex-end' : 'center'}
          />
        </View>
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoFocus={autoFocus}
          autoCorrect={false}
          showSoftInputOnFocus={false}
          selectionHandleColor="transparent"
          value={value}
          style={styles.input}
          onChangeText={onChange}
          onFocus={onFocus}
          onPressIn={Keyboard.dismiss}
        />
      </View>
      {expression !== null && (
        <AppText variant="label" color="secondaryText">
          {expression}
        </AppText>
      )}
      <FieldMessage
        errorCode={findLiveErrorCode(value, currency) ?? error?.message}
        values={{ decimals: currency.decimals }}
        align={isCompact ? undefined : 'center'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  compactField: { alignItems: 'flex-end' },
  figure: { alignSelf: 'stretch', minHeight: sizes.touchTarget, justifyContent: 'center' },
  // iOS ignores touches below an opacity of 0.01. With tiny text, a tap puts the caret at the end.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, fontSize: 1, textAlign: 'left', writingDirection: 'ltr' },
});
