import { markup } from '@/src/features/reports/lib/pdf/markup';

test.each([
  ['<b>&"</td>', '&lt;b&gt;&amp;&quot;&lt;/td&gt;'],
  ["Partner's &amp;", 'Partner&#39;s &amp;amp;'],
  ['rent \u202e1234\u202c', 'rent 1234'],
  [0, '0'],
])('inserts the value %j as %j', (value, expectedHtml) => {
  expect(markup`<p>${value}</p>`.html).toBe(`<p>${expectedHtml}</p>`);
});

test('does not escape nested markup again', () => {
  const items = ['<', '>'].map((text) => markup`<li>${text}</li>`);
  expect(markup`<ul>${items}</ul>`.html).toBe('<ul><li>&lt;</li><li>&gt;</li></ul>');
});
