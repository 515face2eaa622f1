import { test as baseTest, expect, type Page } from '@playwright/test';

import { RAW_READINGS } from '@dev/FakeAccelerometer';

import {
  getButton,
  getCenter,
  getVisibleText,
  getWrittenChars,
  openApp,
  openConnectedScreen,
  sayPhrase,
  setReading,
  startTilt,
  VIEWPORTS,
} from './preview';

const DRIVE_BUTTON_LABELS = ['Forward', 'Backward', 'Left', 'Right', 'Stop'];
const SCREEN_PATHS = [
  '/',
  '/devices',
  '/remote',
  '/voice',
  '/tilt',
  '/configuration',
  '/monitor',
  '/help',
];
const MIN_TARGET_SIZE = 48;
const MIN_EDGE_DISTANCE = 24;

/** Fails any test in which the page logs an error or makes a request to another origin. */
const test = baseTest.extend<{ pageMonitor: void }>({
  pageMonitor: [
    async ({ page, baseURL }, runTest) => {
      const errors: string[] = [];
      const externalUrls: string[] = [];
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('request', (request) => {
        if (new URL(request.url()).origin !== baseURL) externalUrls.push(request.url());
      });

      await runTest();

      expect({ errors, externalUrls }).toEqual({ errors: [], externalUrls: [] });
    },
    { auto: true },
  ],
});

async function openMode(page: Page, modeLabel: string) {
  await openApp(page);
  await openConnectedScreen(page, modeLabel);
}

function expectWrittenChars(page: Page, expectedChars: string) {
  return expect.poll(() => getWrittenChars(page)).toBe(expectedChars);
}

test('Remote drives, shows the reply and stops on Back', async ({ page }) => {
  await openMode(page, 'Remote');

  await getButton(page, 'Forward').click();
  await expect(page.getByText('going forward')).toBeVisible();
  await getButton(page, 'Back').click();

  await expectWrittenChars(page, 'wx');
});

test('Voice drives and stops on STOP', async ({ page }) => {
  await openMode(page, 'Voice');

  await sayPhrase(page, 'go left');
  await expect(page.getByText('turning left')).toBeVisible();
  await getButton(page, 'STOP').click();

  await expectWrittenChars(page, 'ax');
});

test('Tilt drives and stops on a mode tab', async ({ page }) => {
  await openMode(page, 'Tilt');
  await startTilt(page);

  await setReading(page, RAW_READINGS.rightEdgeDown);
  await expect(page.getByText('turning right')).toBeVisible();
  await page.getByRole('tab', { name: 'Remote' }).click();

  await expectWrittenChars(page, 'dx');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a second finger reaches STOP while the first holds Forward', async ({ page }) => {
    await openMode(page, 'Remote');
    await expect(getButton(page, 'Forward')).toBeEnabled();
    const firstFinger = { id: 1, ...(await getCenter(getButton(page, 'Forward'))) };
    const secondFinger = { id: 2, ...(await getCenter(getButton(page, 'STOP'))) };
    const session = await page.context().newCDPSession(page);

    for (const touchPoints of [[firstFinger], [firstFinger, secondFinger]]) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
    }

    await expectWrittenChars(page, 'wx');
  });
});

for (const [reducedMotion, expectedPositionCount] of [
  ['no-preference', 3],
  ['reduce', 1],
] as const) {
  test(`with reduced motion "${reducedMotion}", three frames of Forward show ${expectedPositionCount} floor positions`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openMode(page, 'Remote');
    await getButton(page, 'Forward').click();
    await expect(page.getByText('going forward')).toBeVisible();

    const floor = page.getByTestId('floor-rows').filter({ visible: true });
    const positionCount = await floor.evaluate(async (element) => {
      const transforms = new Set();
      for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
        await new Promise(requestAnimationFrame);
        transforms.add(getComputedStyle(element).transform);
      }
      return transforms.size;
    });

    expect(positionCount).toBe(expectedPositionCount);
  });
}

for (const viewport of VIEWPORTS) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test('STOP and the five drive buttons are fully visible', async ({ page }) => {
      await openMode(page, 'Remote');

      for (const label of ['STOP', ...DRIVE_BUTTON_LABELS]) {
        await expect(getButton(page, label)).toBeInViewport({ ratio: 1 });
      }
    });

    test('the drive buttons stay clear of the side edges', async ({ page }) => {
      await openApp(page, '/remote');

      const leftBox = await getButton(page, 'Left').boundingBox();
      const rightBox = await getButton(page, 'Right').boundingBox();

      const edgeDistance = Math.min(leftBox.x, viewport.width - rightBox.x - rightBox.width);
      expect(Math.round(edgeDistance)).toBeGreaterThanOrEqual(MIN_EDGE_DISTANCE);
    });

    test('a toast covers neither STOP nor a drive button', async ({ page }) => {
      await openMode(page, 'Remote');
      await getButton(page, 'Forward').click();
      await page.evaluate(() => devServices.roverLink.dropConnection());
      await expect(getVisibleText(page, 'Connection lost')).toBeVisible();
      const toast = await page.getByRole('alert').boundingBox();

      for (const label of ['STOP', ...DRIVE_BUTTON_LABELS]) {
        const button = await getButton(page, label).boundingBox();
        const overlapsX = toast.x < button.x + button.width && button.x < toast.x + toast.width;
        const overlapsY = toast.y < button.y + button.height && button.y < toast.y + toast.height;
        expect(overlapsX && overlapsY, label).toBe(false);
      }
    });

    test('every touch target is at least 48 dp', async ({ page }) => {
      for (const path of SCREEN_PATHS) {
        await openApp(page, path);

        const smallTargets = await page
          .locator('button, input, [role=button], [role=tab], [role=switch]')
          .filter({ visible: true })
          .evaluateAll(
            (elements: HTMLElement[], minSize) =>
              elements
                .filter((element) => element.dataset.testid !== 'dev-panel-handle')
                .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
                .map((element) => element.ariaLabel ?? element.textContent),
            MIN_TARGET_SIZE,
          );
        expect(smallTargets, path).toEqual([]);
      }
    });
  });
}
