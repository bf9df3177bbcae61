import assert from 'node:assert/strict';
import { globSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { resolveExpoModules } from './readAutolinking';

const appleModules = resolveExpoModules('apple');
const androidModules = resolveExpoModules('android');

for (const moduleName of readdirSync('modules')) {
  test(`iOS links ${moduleName} to a class that its Swift sources declare`, () => {
    const linkedModule = appleModules.find(({ packageName }) => packageName === moduleName);
    const className = linkedModule?.modules?.[0]?.class;
    const sources = globSync(`modules/${moduleName}/ios/*.swift`).map((path) =>
      readFileSync(path, 'utf8'),
    );

    assert.match(sources.join('\n'), new RegExp(`public (final )?class ${className}: Module\\b`));
  });

  test(`Android links ${moduleName} to a class that its Kotlin sources declare`, () => {
    const linkedModule = androidModules.find(({ packageName }) => packageName === moduleName);
    const project = linkedModule?.projects?.[0];
    assert.ok(project?.modules[0], `Autolinking resolved no class for moduleName ${moduleName}`);
    const segments = project.modules[0].classifier.split('.');
    const source = readFileSync(
      `${join(project.sourceDir, 'src/main/java', ...segments)}.kt`,
      'utf8',
    );

    assert.ok(source.includes(`package ${segments.slice(0, -1).join('.')}\n`));
    assert.ok(source.includes(`class ${segments.at(-1)} : Module()`));
  });
}
