import axe from 'axe-core';
import type { Page } from 'playwright-core';

declare const window: Window & { axe?: typeof axe };

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Returns one line for each element of the page that breaks a WCAG 2.2 AA rule. */
export async function findViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (tags) => window.axe!.run({ runOnly: tags, resultTypes: ['violations'] }),
    WCAG_AA_TAGS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) =>
      `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`.replace(
        /\s+/g,
        ' ',
      ),
    ),
  );
}
