import { normalizeUserText } from '@/src/shared/lib/userText';

test.each([
  ['surrounding spaces', '  Shop till ', 'Shop till'],
  ['surrounding direction marks', '\u200f EUR \u200e', 'EUR'],
  ['a trailing zero-width space', '£\u200b', '£'],
  ['line breaks and tabs', 'Shop\r\n\ttill', 'Shop till'],
  ['a NUL character', 'Shop\u0000till', 'Shop till'],
  ['a bidi override', '\u202eShop', 'Shop'],
  ['an unpaired surrogate', 'Shop\ud83d', 'Shop'],
  ['text with no visible character', ' \u200f\u200c ', ''],
])('removes %s', (_, text, expected) => {
  expect(normalizeUserText(text)).toBe(expected);
});

test.each(['خوراکه\u200cفروشی', 'Tea 🍵', `<b>&"'; drop table entries`])('keeps %s as typed', (text) => {
  expect(normalizeUserText(text)).toBe(text);
});
