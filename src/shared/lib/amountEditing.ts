import {
  type AmountFormat,
  convertToKeypadText,
  MAX_AMOUNT_TEXT_LENGTH,
  OPERATOR_PATTERN,
  parseAmount,
} from './amountParser';
import { formatDecimal, localizeDigits } from './digits';
import { isolateLeftToRight } from './direction';
import type { Language } from './language';
import { formatAmount } from './money';

export type OperatorKey = '+' | '−' | '×';
export type AmountKey = `${number}` | '.' | OperatorKey | 'backspace';

export interface AmountDisplay {
  /** The large figure: the typed number, or the result of the expression. */
  figure: string;
  /** The typed expression, where the text has an operator. */
  expression: string | null;
}

function appendKey(expression: string, key: Exclude<AmountKey, 'backspace'>): string {
  if (OPERATOR_PATTERN.test(key)) return expression === '' ? '' : expression.replace(/[+−×.]$/, '') + key;

  const operand = expression.split(OPERATOR_PATTERN).at(-1) ?? '';
  const prefix = expression.slice(0, expression.length - operand.length);
  if (key === '.') return operand.includes('.') ? expression : `${prefix}${operand || '0'}.`;
  return prefix + (operand + key).replace(/^0+(?=\d)/, '');
}

/** Returns the amount text after a keypad key. Pasted text loses its grouping first, so that a key edits its digits. */
export function applyAmountKey(text: string, key: AmountKey, format: AmountFormat): string {
  const expression = convertToKeypadText(text, format.units) ?? text;
  if (key === 'backspace') return expression.slice(0, -1);
  const nextExpression = appendKey(expression, key);
  return nextExpression.length > MAX_AMOUNT_TEXT_LENGTH ? expression : nextExpression;
}

/** Returns what an amount field shows for `text`. Malformed text is shown as typed. */
export function getAmountDisplay(text: string, format: AmountFormat, language: Language): AmountDisplay {
  const expression = convertToKeypadText(text, format.units);
  if (expression === null) return { figure: localizeDigits(text, language), expression: null };

  const formatted = (expression || '0').replace(/[\d.]+/g, (operand) => formatDecimal(operand, language));
  if (!OPERATOR_PATTERN.test(expression)) return { figure: formatted, expression: null };

  const result = parseAmount(text, { ...format, allowZero: true });
  return {
    figure: result.isValid ? formatAmount(result.amount, format.decimals, language) : '…',
    expression: isolateLeftToRight(formatted.replace(/[+−×]/g, ' $& ').trim()),
  };
}
