import type { CDPSession, Page } from 'playwright-core';

import { VIEWPORTS } from '../support/openPreview';
import type { Device } from './Scenario';

export const DEVICES = {
  smallPhone: { ...VIEWPORTS.smallPhone, insets: { top: 20 } },
  phone: { ...VIEWPORTS.phone, insets: { top: 59, bottom: 34 } },
  phoneLandscape: { ...VIEWPORTS.phoneLandscape, insets: { left: 59, right: 59, bottom: 21 } },
  tablet: { ...VIEWPORTS.tablet, insets: { top: 24, bottom: 20 } },
  tabletLandscape: { ...VIEWPORTS.tabletLandscape, insets: { top: 24, bottom: 20 } },
} satisfies Record<string, Device>;

// An override lasts only as long as its session.
const sessionByPage = new WeakMap<Page, CDPSession>();

export async function emulateDevice(page: Page, { width, height, insets = {} }: Device) {
  const session = sessionByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}
