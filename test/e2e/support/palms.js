import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';

/** From Farm home, through its search. */
export async function openPalm(user, number, typed = String(number)) {
  await user.field('home.search').fill(typed);
  await user.text('palms.numbered', { number: String(number) }).tap();
  await expect(user.heading('palms.numbered', { number: String(number) })).toBeVisible();
}

export async function doubleTap(locator, gapMs = 0) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const tap = () => locator.page().touchscreen.tap(x + width * 0.9, y + height / 2);
  await tap();
  await sleep(gapMs);
  await tap();
}
