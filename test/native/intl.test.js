import { dayOf, daysAt } from '../../domain/days.js';
import ar from '../../src/i18n/ar/index.js';
import { createWords } from '../../src/i18n/createWords.js';

const { t, format } = createWords('ar', ar);

test('Arabic plurals are right without Intl.PluralRules', () => {
  expect(t('common.palmCount', { count: 2 })).toBe(ar.common.palmCount_two);
});

test("where the locale's choice of digits is ignored, a loss keeps its sign and its 0–9", () => {
  for (const kind of ['NumberFormat', 'DateTimeFormat']) {
    const Formatter = Intl[kind];
    jest
      .spyOn(Intl, kind)
      .mockImplementation(
        (locale, options) => new Formatter(locale.replace('latn', 'arab'), options),
      );
  }
  expect(format.money(-123450, 'SAR')).toContain('−1,234.50');
  expect(format.day('2031-12-31')).toMatch(/^31 .+ 2031$/);
});

test("in a time zone that the phone does not know, today is the phone's own day", () => {
  const now = Date.now();
  expect(daysAt(now)('Asia/Not_Yet_Named')).toBe(dayOf(now));
});
