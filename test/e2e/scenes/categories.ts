import type { Scene } from './support/scene';

export const CATEGORY_SCENES: Scene[] = [
  {
    name: 'categories',
    sample: 'empty',
    path: '/categories',
    async run({ t, pressControl, pressRow, fillField, captureState }) {
      const foodName = t('presets.categories.food');
      await captureState('list', t('categories.suggestions.shop'));
      await pressRow(t('categories.suggestions.household'));
      await pressControl(foodName);
      await captureState('suggestion-added', t('categories.suggestions.added', { name: foodName }));
      await pressControl(t('common.done'));
      await pressControl(t('presets.categories.general'));
      await captureState('edit', t('categories.color'));
      await pressControl(t('common.close'));
      await pressControl(t('categories.add'));
      await fillField(t('common.name'), foodName);
      await pressControl(t('common.save'));
      await captureState('field-error', t('errors.fields.name_taken'));
    },
  },
  {
    name: 'categories-extremes',
    sample: 'extremes',
    path: '/categories',
    async run({ t, extremeText, pressRow, captureState }) {
      await captureState('list', extremeText.category);
      await pressRow(extremeText.category);
      await captureState('edit', t('categories.color'));
    },
  },
];
