import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { launchApp } from '../support/app';
import { createTestBooks } from '../support/books';
import { setKeyboardHeight } from '../support/keyboard';

async function openJournal({ windowHeight = 568, isKeyboardVisible = true } = {}) {
  Dimensions.set({ window: { width: 320, height: windowHeight, scale: 2, fontScale: 1 } });
  setKeyboardHeight(260, { isVisible: isKeyboardVisible });

  const { services, addExpense } = await createTestBooks();
  await addExpense({ amount: 250_00 });
  await launchApp(services, '/journal/AFN');
}

test('the count and the total move with the keyboard, without the export button', async () => {
  await openJournal();
  const stickyView = screen.root.find((node) => typeof node.type === 'string' && node.props.offset?.opened === 0);
  expect(stickyView).toHaveTextContent('1 expense250AFN');
});

test.each([
  { windowHeight: 568, isKeyboardVisible: true, expectedChipCount: 0 },
  { windowHeight: 568, isKeyboardVisible: false, expectedChipCount: 1 },
  { windowHeight: 844, isKeyboardVisible: true, expectedChipCount: 1 },
])(
  'shows $expectedChipCount category chip at windowHeight=$windowHeight and isKeyboardVisible=$isKeyboardVisible',
  async ({ expectedChipCount, ...options }) => {
    await openJournal(options);
    expect(screen.queryAllByRole('button', { name: 'Category' })).toHaveLength(expectedChipCount);
  },
);
