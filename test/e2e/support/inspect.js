import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs in the page. The map library's own credits are not ours to size. */
function findFlaws() {
  const flaws = [];
  const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const controls = 'button, input, select, textarea, [role=button], [role=radio], [role=checkbox]';
  for (const element of top.querySelectorAll('*')) {
    const { width, height, left, right } = element.getBoundingClientRect();
    if (width === 0 || element.closest('[aria-hidden=true], [class*=gl-ctrl]')) continue;
    const name = element.ariaLabel ?? element.textContent;
    if (element.matches(controls) && Math.min(width, height) < 47.5) flaws.push(`small: ${name}`);
    if (element.firstChild?.nodeType !== Node.TEXT_NODE || element.matches('textarea')) continue;

    const offScreen =
      (left < -1 || right > innerWidth + 1) && !element.closest('[role=radiogroup]');
    if (offScreen || element.scrollWidth > element.clientWidth + 4) flaws.push(`clipped: ${name}`);
    if (/^[a-z]+(\.\w+)+$|{{|undefined|NaN|\[object/.test(name))
      flaws.push(`untranslated: ${name}`);
  }
  return flaws;
}

/**
 * Checks what is on the screen for small targets, clipped or untranslated text, and serious barriers
 * to access. With SCREENSHOTS set to a folder, it also saves a picture there.
 */
export async function inspect(page, name) {
  const language = await page.locator('html').getAttribute('lang');
  if (process.env.SCREENSHOTS) {
    await page.screenshot({
      path: `${process.env.SCREENSHOTS}/${name}.${language}.png`,
      style: '[role=log] { display: none }',
    });
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  const barriers = serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect
    .soft([...(await page.evaluate(findFlaws)), ...barriers], `${name} in ${language}`)
    .toEqual([]);
}
