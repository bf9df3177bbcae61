// Checks the output of `expo export --platform ios --platform android --source-maps`.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const TOOLING_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*\.test\./;
const PREVIEW_PACKAGE_PATTERN =
  /\/node_modules\/(canvaskit-wasm|mediabunny|react-dom|react-native-web|sonner|sql\.js)\//;

function listBundledSources(platform: string): string[] {
  return globSync(`dist/_expo/static/js/${platform}/*.map`).flatMap(
    (path) => (JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] }).sources,
  );
}

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);

  test(`the ${platform} bundle contains the device services`, () => {
    assert.ok(sources.includes('/src/services/device/createDeviceServices.ts'));
  });

  test(`the ${platform} bundle contains no preview or test code`, () => {
    const unexpectedSources = sources.filter(
      (source) => TOOLING_SOURCE_PATTERN.test(source) || PREVIEW_PACKAGE_PATTERN.test(source),
    );

    assert.deepEqual(unexpectedSources, []);
  });
}
