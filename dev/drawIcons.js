// Usage: node dev/drawIcons.js, to redraw assets/ after a change to the mark.
import { chromium } from '@playwright/test';
import { MARK_PATH } from '../src/constants/mark.js';
import { COLOR } from '../src/constants/theme.js';
import { launchOptions } from '../test/support/chromium.js';

const ICONS = [
  { name: 'icon', size: 1024, margin: 18, ground: COLOR.forest },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'mark', size: 1024, margin: 45, ground: 'transparent' },
  { name: 'favicon', size: 64, margin: 4, ground: COLOR.forest },
];

const browser = await chromium.launch(launchOptions);
for (const { name, size, margin, ground } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const box = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  await page.setContent(`
    <body style="margin: 0; background: ${ground}">
      <svg viewBox="${box}" display="block" fill="${COLOR.lime}" stroke="${COLOR.lime}">
        <path d="${MARK_PATH}" stroke-linejoin="round" />
      </svg>
    </body>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
