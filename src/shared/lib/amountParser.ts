import { convertToAsciiDigits } from './digits';
import { convertToDariLetters } from './letters';
import { MAX_AMOUNT } from './money';

export const MAX_AMOUNT_TEXT_LENGTH = 120;
export const OPERATOR_PATTERN = /[+−×]/;

/** A quantity such as 2.25 may multiply a price even where the currency has fewer decimals. */
const MIN_FACTOR_DECIMALS = 2;

export type AmountRefusal =
  'empty' | 'not_a_number' | 'invalid_grouping' | 'too_many_decimals' | 'negative' | 'zero' | 'too_large' | 'too_long';

export type AmountParseResult = { isValid: true; amount: number } | { isValid: false; reason: AmountRefusal };

export interface AmountFormat {
  decimals: number;
  /** The code, symbol and displayed names of the field's currency, which may precede or follow the number. */
  units: readonly string[];
  allowZero?: boolean;
}

/** The exact value `digits / 10^scale`. */
interface Decimal {
  digits: bigint;
  scale: number;
}

class AmountRefusalError extends Error {
  constructor(readonly reason: AmountRefusal) {
    super(`amount text was refused with reason=${reason}`);
  }
}

/** Returns `text` in lower case, with ASCII digits, Dari letters, single spaces and no format character. */
function normalizeCharacters(text: string): string {
  return convertToDariLetters(convertToAsciiDigits(text))
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Zs}+/gu, ' ')
    .toLowerCase()
    .trim();
}

function removeUnit(text: string, units: readonly string[]): string {
  const unitsByLength = units
    .map(normalizeCharacters)
    // A point after a letter ends an abbreviation: `Afs.50` is fifty, whereas `$.50` is a half.
    .flatMap((unit) => (/\p{L}$/u.test(unit) ? [unit, `${unit}.`] : [unit]))
    .sort((left, right) => right.length - left.length);
  for (const unit of unitsByLength) {
    if (text.startsWith(unit)) return text.slice(unit.length);
    if (text.endsWith(unit)) return text.slice(0, -unit.length);
  }
  return text;
}

/** Returns `text` with normalized characters, the keypad's decimal point and operators, and no unit. */
function normalizeText(text: string, units: readonly string[]): string {
  return removeUnit(normalizeCharacters(text), units)
    .replaceAll('٫', '.')
    .replace(/[-–]/g, '−')
    .replaceAll('*', '×')
    .trim();
}

/** Returns one typed number as an ungrouped decimal. Groups are thousands (1,234,567) or lakh (12,34,567). */
function removeGrouping(operand: string): string {
  if (!/^[\d,،٬ ]*(\.\d*)?$/.test(operand) || !/\d/.test(operand)) throw new AmountRefusalError('not_a_number');
  if (/^\d+[,،]\d{1,2}$/.test(operand)) return operand.replace(/[,،]/, '.');

  // One number has one kind of separator: `1,300 500` is two amounts.
  if (operand.includes(' ') && /[,،٬]/.test(operand)) throw new AmountRefusalError('invalid_grouping');

  const grouped = operand.replace(/[،٬ ]/g, ',');
  if (!/^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})(\.\d*)?$/.test(grouped)) {
    throw new AmountRefusalError('invalid_grouping');
  }
  return grouped.replaceAll(',', '');
}

function normalizeExpression(text: string, units: readonly string[]): string {
  if (text.length > MAX_AMOUNT_TEXT_LENGTH) throw new AmountRefusalError('too_long');
  return normalizeText(text, units).replace(/[^+−×]+/g, (operand) => removeGrouping(operand.trim()));
}

function parseDecimal(operand: string, maxDecimals: number): Decimal {
  if (operand === '') throw new AmountRefusalError('not_a_number');
  const [whole = '', fraction = ''] = operand.split('.');
  // Three zeros after the point could be a thousands group, so only one or two surplus zeros pass.
  const hasOnlySurplusZeros = fraction.length <= 2 && /^0*$/.test(fraction.slice(maxDecimals));
  if (fraction.length > maxDecimals && !hasOnlySurplusZeros) throw new AmountRefusalError('too_many_decimals');
  return { digits: BigInt(whole + fraction), scale: fraction.length };
}

/** Returns a product such as `1800×4` in minor units, rounded half up. */
function evaluateProduct(term: string, decimals: number): bigint {
  const operands = term.split('×');
  const maxDecimals = operands.length > 1 ? Math.max(decimals, MIN_FACTOR_DECIMALS) : decimals;
  let numerator = BigInt(10 ** decimals);
  let denominator = 1n;
  for (const operand of operands) {
    const factor = parseDecimal(operand, maxDecimals);
    numerator *= factor.digits;
    denominator *= BigInt(10 ** factor.scale);
  }
  return (numerator + denominator / 2n) / denominator;
}

function evaluateExpression(expression: string, format: AmountFormat): number {
  if (expression === '') throw new AmountRefusalError('empty');
  if (expression.startsWith('−')) throw new AmountRefusalError('negative');

  // A trailing operator has no operand yet, so it does not change the result.
  const terms = expression.replace(/[+−×]$/, '').split(/(?=[+−])/);
  let total = 0n;
  for (const term of terms) {
    const product = evaluateProduct(term.replace(/^[+−]/, ''), format.decimals);
    total += term.startsWith('−') ? -product : product;
  }

  if (total < 0n) throw new AmountRefusalError('negative');
  if (total === 0n && !format.allowZero) throw new AmountRefusalError('zero');
  if (total > BigInt(MAX_AMOUNT)) throw new AmountRefusalError('too_large');
  return Number(total);
}

/** Parses a typed or pasted amount, or an expression with `+`, `−` and `×`, into minor units. */
export function parseAmount(text: string, format: AmountFormat): AmountParseResult {
  try {
    return { isValid: true, amount: evaluateExpression(normalizeExpression(text, format.units), format) };
  } catch (error) {
    if (error instanceof AmountRefusalError) return { isValid: false, reason: error.reason };
    throw error;
  }
}

/** Returns the minor units of `text`, or null if it is refused or is an expression. */
export function parseSingleAmount(text: string, format: AmountFormat): number | null {
  const result = parseAmount(text, format);
  if (!result.isValid) return null;
  const isExpression = OPERATOR_PATTERN.test(normalizeText(text, format.units));
  return isExpression ? null : result.amount;
}

/** Returns `text` as the keypad would have typed it (`۱٬۸۰۰ * 4` is `1800×4`), or null if a number is malformed. */
export function convertToKeypadText(text: string, units: readonly string[]): string | null {
  try {
    return normalizeExpression(text, units);
  } catch (error) {
    if (error instanceof AmountRefusalError) return null;
    throw error;
  }
}
