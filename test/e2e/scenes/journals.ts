import type { Scene } from './support/scene';

const MISSPELLINGS = { en: { typed: 'delivary', corrected: 'Delivery' }, fa: { typed: 'ماهوتر', corrected: 'ماهوار' } };

export const JOURNAL_SCENES: Scene[] = [
  {
    name: 'journal',
    sample: 'shop',
    path: '/journals',
    async run({ t, language, shopText, pressControl, pressRow, fillSearch, closeSheet, captureState }) {
      await captureState('currencies', t('presets.currencies.USD.name'));
      await pressRow(t('presets.currencies.AFN.name'));
      await captureState('expenses', shopText.lunch);
      await fillSearch(MISSPELLINGS[language].typed);
      await captureState('corrected', t('journals.correctedSearch', { query: MISSPELLINGS[language].corrected }));
      await pressControl(t('common.clearSearch'));
      await pressControl(t('dates.presets.allTime'));
      await captureState('range-sheet', t('dates.chooseFirstDay'));
      await pressControl(t('dates.presets.thisMonth'), 'radio');
      await pressControl(t('vendors.label'));
      await captureState('vendor-sheet', t('journals.filters.allVendors'));
      await closeSheet();
      await pressControl(t('journals.filters.category'));
      await captureState('category-sheet', t('journals.filters.allCategories'));
      await pressControl(t('presets.categories.wages'), 'radio');
      await captureState('filtered', t('journals.showAllTime'));
      await fillSearch(shopText.lunch);
      await captureState('no-match', t('journals.noMatch.title'));
    },
  },
  {
    name: 'journal-empty',
    sample: 'empty',
    path: '/journals',
    async run({ t, pressRow, captureState }) {
      await captureState('currencies', t('presets.currencies.USD.name'));
      await pressRow(t('presets.currencies.AFN.name'));
      await captureState('expenses', t('journals.empty.title'));
    },
  },
  {
    name: 'journal-extremes',
    sample: 'extremes',
    path: '/journals',
    async run({ t, extremeText, pressControl, pressRow, captureState }) {
      await captureState('currencies', extremeText.currency);
      await pressRow(extremeText.currency);
      await pressControl(t('journals.filters.category'));
      await pressRow(extremeText.category, 'radio');
      await pressControl(t('vendors.label'));
      await captureState('vendor-sheet', t('vendors.search'));
      await pressRow(extremeText.vendor, 'radio');
      await captureState('filtered', t('journals.exportPdf'));
      await pressControl(t('journals.exportPdf'));
      await captureState('report', t('reports.figures.grandTotal'));
    },
  },
];
