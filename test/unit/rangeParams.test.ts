import { parseRangeParams } from '@/src/shared/lib/rangeParams';

test('reads a range from route parameters', () => {
  expect(parseRangeParams({ start: '2027-01-01', end: '2027-01-01' })).toEqual({
    start: '2027-01-01',
    end: '2027-01-01',
  });
});

test.each([
  ['a missing bound', { start: '2027-01-01' }],
  ['reversed bounds', { start: '2027-01-02', end: '2027-01-01' }],
  ['a nonexistent day', { start: '2027-02-30', end: '2027-03-01' }],
  ['years that the calendars cannot convert', { start: '0500-01-01', end: '9999-12-31' }],
])('ignores %s', (_, params) => {
  expect(parseRangeParams(params)).toBeNull();
});
