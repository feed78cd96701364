import type { Scene } from './support/scene';

export const REPORT_SCENES: Scene[] = [
  {
    name: 'reports',
    sample: 'shop',
    path: '/reports',
    async run({ t, shopText, pressControl, pressRow, setCondition, captureState }) {
      await captureState('by-category', t('presets.categories.stock'));
      await pressControl(t('reports.columns.vendor'), 'radio');
      await captureState('by-vendor', shopText.landlord);
      await pressRow(shopText.driver);
      await pressControl(t('journals.exportPdf'));
      await captureState('expense-report', t('reports.figures.grandTotal'));
      await pressControl(t('common.back'));
      await pressControl(t('common.back'));
      await pressControl(t('reports.columns.account'), 'radio');
      await captureState('by-account', shopText.till);
      await pressRow(shopText.till);
      await captureState('statement', shopText.sales);
      await setCondition('exportsStall', true);
      await pressControl(t('reports.export.share'));
      await captureState('exporting', t('reports.export.inProgress'));
      await setCondition('storageFull', true);
      await setCondition('exportsStall', false);
      await captureState('export-error', t('reports.export.failed'));
    },
  },
  {
    name: 'reports-empty',
    sample: 'empty',
    path: '/reports',
    async run({ page, t, pressControl, captureState }) {
      await captureState('no-spending', t('reports.summary.noSpendingMessage'));
      await pressControl(t('reports.columns.account'), 'radio');
      await captureState('no-accounts', t('reports.summary.noAccountsMessage'));
      await page.goto('/expense-report?currencyCode=AFN');
      await captureState('expense-report', t('reports.expenses.noMatchMessage'));
    },
  },
  {
    name: 'reports-extremes',
    sample: 'extremes',
    path: '/reports',
    async run({ page, t, extremeText, pressControl, captureState }) {
      await captureState('cash-flow', t('reports.figures.closingBalance'));
      await pressControl(t('reports.columns.account'), 'radio');
      await page.getByRole('button', { name: extremeText.exchanger }).scrollIntoViewIfNeeded();
      await captureState('by-account', extremeText.exchanger);
    },
  },
  {
    name: 'statement-parts',
    sample: 'longStatement',
    path: '/accounts',
    async run({ t, shopText, pressControl, pressRow, captureState }) {
      await pressRow(shopText.till);
      await pressControl(t('accounts.detail.statement'));
      await pressRow(t('reports.parts.label', { number: 1, total: 2 }));
      await captureState('sheet', t('reports.parts.choose'));
      await pressRow(t('reports.parts.label', { number: 2, total: 2 }), 'radio');
      await captureState('last-part', t('reports.figures.broughtForward'));
      await pressControl(t('dates.previousMonth'));
      await captureState('no-entries', t('reports.statement.noEntriesMessage'));
    },
  },
];
