import type { FileChooser } from '@playwright/test';

import type { Scene, SceneDriver } from './support/scene';

const TEXT_FILE = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('not a backup') };

async function chooseFile(app: SceneDriver, buttonText: string, file: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressRow(buttonText)]);
  await chooser.setFiles(file);
}

export const BACKUP_SCENES: Scene[] = [
  {
    name: 'backup',
    sample: 'shop',
    path: '/backup',
    condition: 'exportsStall',
    async run(app) {
      const { page, t, pressControl, setCondition, captureState } = app;
      await captureState('overview', t('backup.lastMade.never'));
      await pressControl(t('backup.save'));
      await captureState('progress', t('backup.keepOpen'));
      const [download] = await Promise.all([page.waitForEvent('download'), setCondition('exportsStall', false)]);
      await captureState('saved', t('backup.saved.title'));
      await pressControl(t('common.done'));
      await captureState('up-to-date', t('backup.coverage.complete'));
      await chooseFile(app, t('backup.restoreHint'), await download.path());
      await captureState('replace-confirmation', t('backup.confirmReplace.title'));
      await pressControl(t('backup.confirmReplace.confirm'));
      await captureState('restored', t('backup.restored.title'));
    },
  },
  {
    name: 'backup-share',
    sample: 'extremes',
    path: '/backup',
    condition: 'storageFull',
    async run({ t, pressControl, setCondition, captureState }) {
      await pressControl(t('backup.share'));
      await captureState('no-space', t('backup.failures.not_enough_space.title'));
      await setCondition('storageFull', false);
      await pressControl(t('common.tryAgain'));
      await captureState('sent-confirmation', t('backup.confirmSent.title'));
      await pressControl(t('backup.confirmSent.confirm'));
      await captureState('missing-photo', t('backup.missingPhotos', { count: 1 }));
    },
  },
  {
    name: 'backup-empty',
    sample: 'empty',
    path: '/backup',
    async run(app) {
      const { t, captureState } = app;
      await captureState('start', t('backup.empty.title'));
      await chooseFile(app, t('backup.empty.action'), TEXT_FILE);
      await captureState('wrong-file', t('backup.failures.not_a_backup.title'));
    },
  },
];
