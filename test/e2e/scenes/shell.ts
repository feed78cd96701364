import type { Scene, SceneDriver } from './support/scene';

/** Opens each kind of screen from the Dashboard, while every read is in the state that shows `expectedText`. */
async function captureUnloadedScreens({ t, pressControl, captureState }: SceneDriver, expectedText: string) {
  const pushedScreens = [
    ['reports', t('reports.title'), t('common.back')],
    ['vendors', t('vendors.title'), t('common.back')],
    ['categories', t('categories.title'), t('common.back')],
    ['form', t('common.addButton.expense.name'), t('common.close')],
  ] as const;
  for (const [stateName, openLabel, closeLabel] of pushedScreens) {
    await pressControl(openLabel);
    await captureState(stateName, expectedText);
    await pressControl(closeLabel);
  }
  for (const tabName of ['accounts', 'journals'] as const) {
    await pressControl(t(`${tabName}.title`), 'tab');
    await captureState(tabName, expectedText);
  }
  await pressControl(t('dashboard.title'), 'tab');
}

const READ_STATES = [
  { name: 'skeleton', condition: 'readsStall', textKey: 'common.loading' },
  { name: 'read-error', condition: 'readsFail', textKey: 'errors.loadFailed.title' },
] as const;

export const SHELL_SCENES: Scene[] = [
  {
    name: 'first-run',
    sample: 'none',
    path: '/',
    run: ({ t, captureState }) => captureState('language', t('onboarding.chooseLanguage')),
  },
  {
    name: 'unknown-route',
    sample: 'empty',
    path: '/unknown',
    run: ({ t, captureState }) => captureState('not-found', t('errors.notFound.title')),
  },
  {
    name: 'unknown-record',
    sample: 'empty',
    path: '/account/unknown',
    run: ({ t, captureState }) => captureState('not-found', t('errors.notFound.title')),
  },
  {
    name: 'open-failure',
    sample: 'empty',
    path: '/',
    condition: 'openFails',
    run: ({ t, captureState }) => captureState('error', t('errors.openFailed.title')),
  },
  {
    name: 'newer-database',
    sample: 'empty',
    path: '/',
    condition: 'databaseNewer',
    run: ({ t, captureState }) => captureState('error', t('errors.newerDatabase.title')),
  },
  {
    name: 'crash',
    sample: 'empty',
    path: '/',
    condition: 'renderFails',
    expectedConsoleError: /condition=renderFails/,
    run: ({ t, captureState }) => captureState('error', t('errors.crash.title')),
  },
  ...READ_STATES.map(({ name, condition, textKey }): Scene => ({
    name,
    sample: 'shop',
    path: '/',
    async run(app) {
      const { page, t, shopText, pressRow, setCondition, captureState } = app;
      await page.getByRole('button', { name: shopText.till }).waitFor();
      await setCondition(condition, true);
      await captureUnloadedScreens(app, t(textKey));
      await pressRow(shopText.till);
      await captureState('account', t(textKey));
      await page.goto('/');
      await captureState('dashboard', t(textKey));
    },
  })),
];
