import { spawnSync } from 'node:child_process';

import type { ESLint } from 'eslint';

const NETWORK_STATEMENTS = [
  "import { fetch as expoFetch } from 'expo/fetch';",
  'fetch(url);',
  'globalThis.fetch(url);',
  'new XMLHttpRequest();',
  'new WebSocket(url);',
  'new EventSource(url);',
  'navigator.sendBeacon(url);',
  'File.downloadFileAsync(url, directory);',
  'file.upload(url);',
];

/** Lints the statements as the content of `filePath`, and returns those that a restriction rule reports. */
function listForbiddenStatements(filePath: string) {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', filePath, '--format', 'json'],
    { input: NETWORK_STATEMENTS.join('\n'), encoding: 'utf8' },
  );
  const [result]: ESLint.LintResult[] = JSON.parse(stdout);
  const restrictions = result!.messages.filter(({ ruleId }) => ruleId?.startsWith('no-restricted-'));
  return NETWORK_STATEMENTS.filter((_, index) => restrictions.some(({ line }) => line === index + 1));
}

test.each(['app/about.tsx', 'src/services/expo/links.ts'])('ESLint forbids network APIs in %s', (filePath) => {
  expect(listForbiddenStatements(filePath)).toEqual(NETWORK_STATEMENTS);
});
