import { formatPhoneNumber } from '@/src/features/vendors/lib/phoneNumberFormat';
import { parsePhoneNumber } from '@/src/features/vendors/lib/phoneNumberParser';

import { cases } from '../fixtures/phoneCases.json';

test.each(cases)('parses $input as $expected', ({ input, expected }) => {
  expect(parsePhoneNumber(input)).toBe(expected);
});

test.each(['', '  ', '\u200e'])('parses the blank text %j as no number', (input) => {
  expect(parsePhoneNumber(input)).toBe('');
});

test('refuses a number of more than 15 digits', () => {
  expect(parsePhoneNumber('+49 30 1234567890123')).toBeNull();
});

test('formats a number in Dari digits, isolated left to right', () => {
  expect(formatPhoneNumber('+93701234567', 'fa')).toBe('\u2066+۹۳۷۰۱۲۳۴۵۶۷\u2069');
});
