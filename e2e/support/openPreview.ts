import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import type { BrowserContext } from 'playwright-core';

import { createPreviewDriver, type PreviewDriver } from './createPreviewDriver';
import { launchChromium } from './launchChromium';

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
} as const;

export interface PreviewOptions {
  readonly baseUrl?: string;
  readonly viewport?: { width: number; height: number };
  readonly theme?: 'light' | 'dark';
  readonly deviceScaleFactor?: number;
  readonly isMotionReduced?: boolean;
  /** Shows the preview controls, such as Connect display, below the app. */
  readonly hasControls?: boolean;
}

export interface Preview extends PreviewDriver {
  /** Closes the browser, then fails if the page threw or requested anything from another host. */
  close(): Promise<void>;
}

const ACTION_TIMEOUT_MS = 60_000;
/** A development server bundles the app on its first request. */
const NAVIGATION_TIMEOUT_MS = 300_000;

async function collectFailures(context: BrowserContext, baseUrl: string): Promise<string[]> {
  const failures: string[] = [];
  context.on('weberror', (webError) => failures.push(`Page error: ${webError.error().stack}`));
  await context.route(
    (url) => url.protocol.startsWith('http') && url.origin !== new URL(baseUrl).origin,
    (route) => {
      failures.push(`External request: ${route.request().url()}`);
      return route.abort();
    },
  );
  return failures;
}

/** Opens a fresh installation of the app in a new browser and waits for the Studio. */
export async function openPreview(options: PreviewOptions = {}): Promise<Preview> {
  const { baseUrl = process.env.E2E_BASE_URL } = options;
  if (!baseUrl) throw new Error('E2E_BASE_URL is not set. Use `npm run test:e2e -- FILE`.');

  const browser = await launchChromium();
  const outputDirectory = mkdtempSync(join(tmpdir(), 'spin-art-e2e-'));
  const context = await browser.newContext({
    viewport: options.viewport ?? VIEWPORTS.phone,
    colorScheme: options.theme ?? 'dark',
    deviceScaleFactor: options.deviceScaleFactor ?? 1,
    reducedMotion: options.isMotionReduced ? 'reduce' : 'no-preference',
    hasTouch: true,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const failures = await collectFailures(context, baseUrl);

  async function close(): Promise<void> {
    await browser.close();
    rmSync(outputDirectory, { recursive: true });
    assert.deepEqual(failures, []);
  }

  try {
    const driver = await createPreviewDriver(await context.newPage(), outputDirectory);
    await driver.page.goto(options.hasControls ? `${baseUrl}?controls` : baseUrl);
    await driver.waitForLaunch();
    return { ...driver, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Like `openPreview`, and closes the browser when the test ends. */
export async function launchPreview(
  testContext: TestContext,
  options?: PreviewOptions,
): Promise<Preview> {
  const preview = await openPreview(options);
  testContext.after(preview.close);
  return preview;
}
