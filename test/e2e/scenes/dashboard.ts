import type { Scene, SceneDriver } from './support/scene';

function scrollToHeading({ page }: SceneDriver, name: string) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

export const DASHBOARD_SCENES: Scene[] = [
  {
    name: 'dashboard',
    sample: 'shop',
    path: '/',
    async run(app) {
      const { t, pressControl, captureState } = app;
      await captureState('overview', t('dashboard.cashOnHand'));
      await pressControl(t('dashboard.hideAmounts'));
      await captureState('hidden-amounts', t('dashboard.showAmounts'));
      await pressControl(t('dashboard.showAmounts'));
      await scrollToHeading(app, t('dashboard.spentThisMonth'));
      await captureState('totals', t('dashboard.hideAmounts'));
    },
  },
  {
    name: 'dashboard-empty',
    sample: 'empty',
    path: '/',
    async run({ t, pressControl, fillField, captureState }) {
      await captureState('start', t('dashboard.empty.title'));
      await pressControl(t('dashboard.noExpenses.action'));
      await fillField(t('common.amount'), '350');
      await pressControl(t('common.save'));
      await captureState('no-accounts', t('dashboard.cashOnHand'));
    },
  },
  {
    name: 'dashboard-extremes',
    sample: 'extremes',
    path: '/',
    async run(app) {
      const { page, t, pressControl, closeSheet, captureState } = app;
      await captureState('cash', t('dashboard.cashOnHand'));
      await scrollToHeading(app, t('backup.reminder.title'));
      await captureState('reminder', t('backup.reminder.title'));
      await pressControl(t('presets.currencies.AFN.unit'));
      await captureState('currency-sheet', t('common.currency'));
      await closeSheet();
      await page.getByLabel(t('dashboard.chart.title')).evaluate((chart) => chart.scrollIntoView());
      await captureState('breakdown', t('dashboard.chart.title'));
      await scrollToHeading(app, t('dashboard.spentThisMonth'));
      await captureState('totals', t('dashboard.spentThisMonth'));
    },
  },
];
