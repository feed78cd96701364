import { en } from '@/src/i18n/en';
import { fa } from '@/src/i18n/fa';

function flattenStrings(resource: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value] as [string, string]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;
const dariStrings = flattenStrings(fa);

/** Returns the keys of the Dari strings that match `pattern` outside their placeholders. */
function findDariKeys(pattern: RegExp) {
  return dariStrings.filter(([, text]) => pattern.test(text.replace(PLACEHOLDER_PATTERN, ''))).map(([key]) => key);
}

test('Dari has no Latin letter or digit, apart from PDF and a currency code', () => {
  expect(findDariKeys(/\b(?!PDF\b|EUR\b)\w/)).toEqual([]);
});

test('Dari uses its own letters and digits, not the Arabic ones', () => {
  expect(findDariKeys(/[يك٠-٩]/)).toEqual([]);
});

test('Dari has no middle dot, which reads as a zero', () => {
  expect(findDariKeys(/·/)).toEqual([]);
});

test.each('واریز تراکنش هزینه دسته‌بندی فاکتور درصد دلار انصراف فیلتر اشتراک بایگانی دوربین گوشی گذرواژه'.split(' '))(
  'Dari avoids the Iranian term %s',
  (term) => {
    expect(findDariKeys(new RegExp(term))).toEqual([]);
  },
);

test('both plural forms are identical in Dari, because Hermes has no plural rules', () => {
  const getForms = (suffix: string) =>
    dariStrings.filter(([key]) => key.endsWith(suffix)).map(([key, text]) => [key.replace(suffix, ''), text]);
  expect(getForms('_one')).toEqual(getForms('_other'));
});

test('both languages interpolate the same values', () => {
  // An English singular may spell its count out.
  const getPlaceholders = (strings: typeof dariStrings) =>
    Object.fromEntries(
      strings
        .filter(([key]) => !key.endsWith('_one'))
        .map(([key, text]) => [key, text.match(PLACEHOLDER_PATTERN)?.sort()]),
    );
  expect(getPlaceholders(dariStrings)).toEqual(getPlaceholders(flattenStrings(en)));
});
