import assert from 'node:assert/strict';
import test from 'node:test';

import { findViolations } from './screenshots/findViolations';
import { SCENARIOS } from './screenshots/scenarios';
import { visitStates } from './screenshots/visitStates';

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`axe finds no violation in any state of the ${name} scenario`, async () => {
    const violations: string[] = [];

    // The light theme has the narrower contrast margins.
    await visitStates(scenario, { theme: 'light' }, async (app, stateName) => {
      const lines = await findViolations(app.page);
      violations.push(...lines.map((line) => `${stateName}: ${line}`));
    });

    assert.deepEqual(violations, []);
  });
}
