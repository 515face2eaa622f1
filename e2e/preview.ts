/** Steps that the browser suites share. They use the app as a user does, by role and name. */
import { expect, type Locator, type Page } from '@playwright/test';

import { PAIRED_ROVERS } from '@dev/FakeRoverLink';
import type { PairedDevice } from '@/lib/devices';
import type { Reading } from '@/lib/tilt';

export interface Point {
  x: number;
  y: number;
}

export const VIEWPORTS = [
  { width: 844, height: 390 },
  { width: 390, height: 844 },
  { width: 640, height: 360 },
  { width: 360, height: 640 },
  { width: 1280, height: 800 },
];

export const [ROVER] = PAIRED_ROVERS;

export function createClassroomDevices(deviceCount: number): PairedDevice[] {
  return Array.from({ length: deviceCount }, (_, index) => ({
    name: index % 4 === 0 ? 'HC-05' : `Team ${index} rover`,
    address: `98:D3:31:F5:2A:${index.toString(16).toUpperCase().padStart(2, '0')}`,
    bonded: true,
  }));
}

/** The button whose name starts with `label`, which is case-sensitive. */
export function getButton(page: Page, label: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}(?![a-z])`) });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** Loads the preview with the dev panel closed. */
export async function openApp(page: Page, path = '/'): Promise<void> {
  await page.goto(path);
  await expect(page.getByTestId('screen').last()).toBeVisible();
  const closeButton = getButton(page, 'Close dev panel');
  if (await closeButton.isVisible()) await closeButton.click();
}

export async function connectRover(page: Page, name: string = ROVER.name): Promise<void> {
  await getButton(page, 'Connect').click();
  await getButton(page, name).click();
  await expect(getButton(page, 'Disconnect')).toBeVisible();
}

export async function openConnectedScreen(page: Page, tileLabel: string): Promise<void> {
  await connectRover(page);
  await getButton(page, tileLabel).click();
}

export async function setReading(page: Page, reading: Reading | null): Promise<void> {
  await page.evaluate((value) => devServices.accelerometer.setReading(value), reading);
}

export async function startTilt(page: Page): Promise<void> {
  await getButton(page, 'Start tilt').click();
  await expect(page.getByText('Level the phone to stop')).toBeVisible();
}

export async function sayPhrase(page: Page, phrase: string): Promise<void> {
  await page.evaluate((text) => devServices.speech.queueTranscript(text), phrase);
  await getButton(page, 'Command').click();
}

export function getWrittenChars(page: Page): Promise<string> {
  return page.evaluate((address) => devServices.roverLink.getWrittenChars(address), ROVER.address);
}

export async function getCenter(target: Locator): Promise<Point> {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
