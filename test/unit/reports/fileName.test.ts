import * as fc from 'fast-check';

import { buildFileName } from '@/src/features/reports/lib/fileName';

import { JANUARY } from '../../support/books';
import { createDocumentContext } from '../../support/reports';

const [english, dari] = [createDocumentContext('en'), createDocumentContext('fa')];

test.each([
  ['Shop till', 'Statement-Shop-till-2027-01-01-2027-01-31.pdf'],
  ['<b>&"</td>', 'Statement-b-td-2027-01-01-2027-01-31.pdf'],
  ['../a/b\\c:d', 'Statement-a-b-c-d-2027-01-01-2027-01-31.pdf'],
  ['till\u202efdp.exe', 'Statement-till-fdp-exe-2027-01-01-2027-01-31.pdf'],
  ['💰 #?%', 'Statement-2027-01-01-2027-01-31.pdf'],
])('names the statement of %j', (subject, expectedName) => {
  expect(buildFileName({ label: 'Statement', subject, range: JANUARY }, english)).toBe(expectedName);
});

test('names a part of an all-time export', () => {
  const fileName = buildFileName({ label: 'Expenses', subject: 'AFN', range: null, partLabel: 'Part 2 of 3' }, english);
  expect(fileName).toBe('Expenses-AFN-All-time-Part-2-of-3.pdf');
});

test('dates a Dari file in the Solar Hijri calendar', () => {
  const fileName = buildFileName({ label: 'مصارف', subject: 'AFN', range: JANUARY }, dari);
  expect(fileName).toBe('مصارف-AFN-1405-10-11-1405-11-11.pdf');
});

test('keeps the longest name within 255 bytes', () => {
  const segments = { label: 'صورت حساب', subject: '𝐀'.repeat(100), range: JANUARY, partLabel: 'بخش ۱۰۰ از ۱۰۰' };
  expect(Buffer.byteLength(buildFileName(segments, dari))).toBeLessThanOrEqual(255);
});

test('uses only letters, digits and hyphens for any subject', () => {
  const property = fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (subject) => {
    const fileName = buildFileName({ label: 'Statement', subject, range: JANUARY }, english);
    expect(fileName).toMatch(/^Statement[\p{L}\p{M}\p{N}-]+\.pdf$/u);
  });
  fc.assert(property, { seed: 4 });
});
