import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs in the page. The map library's own credits are not ours to size. */
function findFlaws() {
  const flaws = document.body.textContent.includes('\0') ? ['an icon with no glyph'] : [];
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

/** Runs in the page: scales text as a phone's own setting does, and gives a function that puts it back. */
function scaleText(factor) {
  const texts = [...document.querySelectorAll('body [dir]:not([aria-hidden], :has(div))')];
  const usual = texts.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, css: element.style.cssText, sizes: [fontSize, lineHeight] };
  });
  for (const {
    element: { style },
    sizes,
  } of usual) {
    [style.fontSize, style.lineHeight] = sizes.map((size) => `${parseFloat(size) * factor}px`);
  }
  return () => usual.forEach(({ element, css }) => (element.style.cssText = css));
}

async function look(page, name) {
  if (process.env.SCREENSHOTS) {
    await page.screenshot({
      path: `${process.env.SCREENSHOTS}/${name}.png`,
      style: '[role=log] { display: none }',
    });
  }
  expect.soft(await page.evaluate(findFlaws), name).toEqual([]);
}

async function resize(page, size) {
  await page.setViewportSize(size);
  await page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn, 100))),
  );
}

/**
 * Checks what is on the screen for small targets, clipped or untranslated text, and serious barriers
 * to access. With SCREENSHOTS set to a folder, it saves a picture there, and another of the screen at
 * 320 wide with large text.
 */
export async function inspect(page, screen) {
  const name = `${screen}.${await page.locator('html').getAttribute('lang')}`;
  await look(page, name);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      name,
    )
    .toEqual([]);
  if (!process.env.SCREENSHOTS) return;

  const usual = page.viewportSize();
  await resize(page, { ...usual, width: 320 });
  const restore = await page.evaluateHandle(scaleText, 1.3);
  await look(page, `cramped/${name}`);
  await restore.evaluate((putBack) => putBack());
  await resize(page, usual);
}
