import { test } from '@playwright/test';

import { openApp, VIEWPORTS } from './preview';
import { SCREEN_STATES } from './screenStates';

/** Long enough for a tilt command to register and for its transitions to end. */
const SETTLE_DURATION_MS = 500;
const HIDE_DEV_PANEL_HANDLE = '[data-testid="dev-panel-handle"] { display: none; }';

for (const [stateName, steps] of Object.entries(SCREEN_STATES)) {
  for (const viewport of VIEWPORTS) {
    const sizeName = `${viewport.width}x${viewport.height}`;

    test(`${stateName} ${sizeName}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await openApp(page);
      for (const step of steps) await step(page);
      await page.waitForTimeout(SETTLE_DURATION_MS);

      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.screenshot({
          path: `screenshots/${sizeName}/${stateName}-${colorScheme}.png`,
          style: HIDE_DEV_PANEL_HANDLE,
        });
      }
    });
  }
}
