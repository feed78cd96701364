import { listVendors } from '@/src/data/repositories/vendors';

import { createTestBooks } from '../support/books';

test.each([
  ['in the order of the Dari alphabet', ['احمد', 'پرویز', 'چمن', 'حامد', 'کریم', 'گل', 'وحید', 'همایون', 'یما']],
  ['whatever the keyboard variant of a letter', ['احمد', 'آرش', 'اکبر', 'ګل', 'لطیف']],
  ['whatever the case', ['ahmad', 'Baker', 'chaman']],
  ['with Latin names before Dari names', ['Zahir', 'احمد']],
])('lists vendors %s', async (_, expectedNames) => {
  const { database, addVendor } = await createTestBooks();
  for (const name of expectedNames.toReversed()) await addVendor(name);
  expect((await listVendors(database)).map(({ name }) => name)).toEqual(expectedNames);
});
