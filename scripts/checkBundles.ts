// Compiles the Android and iOS Hermes bundles, and checks what their source maps say they contain.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6_500_000;
const TOOLING_MODULE_PATTERN = /^\/?(dev|test|bench|scripts)\/|node_modules\/(sql\.js|react-native-web)\//;

function findBundleProblems(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
  if (!bundleName) return [`${directory} holds no .hbc file`];

  const bundlePath = path.join(directory, bundleName);
  const { size } = statSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);

  const problems = sources
    .filter((source) => TOOLING_MODULE_PATTERN.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  // Without this, a change in the form of the paths would make the check above pass for any bundle.
  if (!sources.some((source) => /^\/?src\//.test(source))) problems.push(`${platform} source map lists no src/ module`);
  if (size > MAX_BUNDLE_BYTES)
    problems.push(`${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, received ${size}`);
  return problems;
}

execSync(`npx expo export --platform android --platform ios --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

const problems = ['android', 'ios'].flatMap(findBundleProblems);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
