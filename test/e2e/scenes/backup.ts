import type { FileChooser } from '@playwright/test';
import JSZip from 'jszip';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FORMAT_NAME, FORMAT_VERSION, JSON_ENTRY_NAME, MAX_JSON_SIZE } from '@/src/features/backup/lib/backupFormat';

import { packZip, setDeclaredJsonSize } from '../../support/editedBackups';
import type { Scene, SceneDriver } from './support/scene';

const BACKUP_PATH = join(__dirname, '../../fixtures/formats/format-1-schema-1/books.sarjam');
const NEWER_JSON = JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION + 1, batches: [] });

function createFile(content: string | Uint8Array) {
  return { name: 'books.sarjam', mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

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
      await setCondition('readsFail', true);
      await pressControl(t('common.tryAgain'));
      await captureState('failed', t('backup.failures.backup_failed.title'));
      await setCondition('readsFail', false);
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
      const { t, pressControl, setCondition, captureState } = app;
      const backupBytes = readFileSync(BACKUP_PATH);
      const chooseAnotherFile = (bytes: Uint8Array) => chooseFile(app, t('backup.chooseAnother'), createFile(bytes));

      await captureState('start', t('backup.empty.title'));
      await chooseFile(app, t('backup.empty.action'), createFile('not a backup'));
      await captureState('wrong-file', t('backup.failures.not_a_backup.title'));
      await chooseAnotherFile(backupBytes.subarray(0, -1));
      await captureState('damaged', t('backup.failures.damaged.title'));
      await chooseAnotherFile(await packZip(new JSZip().file(JSON_ENTRY_NAME, NEWER_JSON)));
      await captureState('newer-version', t('backup.failures.newer_version.title'));
      await chooseAnotherFile(setDeclaredJsonSize(backupBytes, MAX_JSON_SIZE + 1));
      await captureState('too-large', t('backup.failures.too_large.title'));
      await chooseAnotherFile(backupBytes);
      await captureState('restore-confirmation', t('backup.confirmRestore.title'));
      await setCondition('readsFail', true);
      await pressControl(t('backup.confirmRestore.confirm'));
      await captureState('restore-failed', t('backup.failures.restore_failed.title'));
    },
  },
];
