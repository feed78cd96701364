import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileModsAsync } from 'expo/config-plugins';

import withDebugInternetPermission from '@/plugins/withDebugInternetPermission';
import withICloudBackupExclusion from '@/plugins/withICloudBackupExclusion';
import withWhatsAppQuery from '@/plugins/withWhatsAppQuery';

const projectRoot = mkdtempSync(path.join(tmpdir(), 'sarjam-plugins-'));

function findMatches(filePath: string, pattern: RegExp) {
  return readFileSync(path.join(projectRoot, filePath), 'utf8').match(pattern);
}

// Introspection skips these files, so the plugins run on Expo's native template: twice, as a repeated prebuild does.
beforeAll(async () => {
  execFileSync('tar', ['-xzf', 'node_modules/expo/template.tgz', '-C', projectRoot, '--strip-components=1']);
  for (let run = 0; run < 2; run++) {
    const config = { name: 'HelloWorld', slug: 'hello-world' };
    await compileModsAsync(withWhatsAppQuery(withICloudBackupExclusion(withDebugInternetPermission(config))), {
      projectRoot,
    });
  }
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

test.each(['debug', 'debugOptimized'])('adds INTERNET to the %s manifest once', (buildType) => {
  const manifestPath = `android/app/src/${buildType}/AndroidManifest.xml`;
  expect(findMatches(manifestPath, /permission\.INTERNET" tools:node="replace"/g)).toHaveLength(1);
});

test('adds the whatsapp query once, and keeps the other queries', () => {
  const schemes = findMatches('android/app/src/main/AndroidManifest.xml', /(?<=android:scheme=")\w+/g);
  expect(schemes).toEqual(['https', 'whatsapp']);
});

test('adds the iCloud exclusion to the app delegate once', () => {
  expect(findMatches('ios/HelloWorld/AppDelegate.swift', /isExcludedFromBackup = true/g)).toHaveLength(1);
});
