import { removePalms } from '../../domain/changes/palmChanges.js';
import { countPalmsOf } from '../../domain/records/sharedRecord.js';
import { farmRecords } from '../support/assistant.js';
import { lapse } from '../support/lapse.js';
import { palmsNumbered } from '../support/work.js';
import { atAssistant, holdToTalk, refuseCalls, say } from './support/ai.js';
import { expect, test } from './support/fixtures.js';
import { doubleTap } from './support/palms.js';

const REPORTS = { en: 'fertilised all palms of variety Khalas', ar: 'سمّدت كل نخيل صنف الخلاص' };

async function onServer({ desk, farmId }) {
  await desk.sync();
  return farmRecords(desk, farmId);
}

async function restart(user) {
  await user.page.reload();
  await user.shows('North Grove').tap();
  await user.untilSynced();
  await user.text('assistant.title').tap();
}

const within = (user, key, values) =>
  user.page.getByText(user.t(key, values)).filter({ visible: true }).first();

for (const [language, report] of Object.entries(REPORTS)) {
  test(`check 6: a card counts the palms, and only Confirm saves, in ${language}`, async ({
    openPhone,
  }) => {
    const { user, ...farm } = await atAssistant(openPhone, { language });
    const savedWork = async () =>
      (await onServer(farm)).workEntries.map((entry) => [entry.type, countPalmsOf(entry)]);

    await say(user, report);
    await expect(within(user, 'common.palmCount', { count: 24 })).toBeVisible();
    await user.sees('selector.deadLeftOut', { count: 1 });
    await restart(user);
    expect(await savedWork()).toEqual([]);

    await doubleTap(user.button('assistant.confirm'));
    await user.sees('assistant.outcomes.saved');
    await restart(user);
    await expect(user.button('assistant.confirm')).toBeHidden();
    expect(await savedWork()).toEqual([['fertilising', 24]]);
  });
}

test('updates, harvests and tasks are confirmed, cancelled or undone', async ({ openPhone }) => {
  const { user, ...farm } = await atAssistant(openPhone);
  await say(user, 'fertilised all palms of variety Khalaz');
  await expect(within(user, 'problems.whichVariety', { name: 'Khalaz' })).toBeVisible();
  await expect(user.button('assistant.confirm')).toBeHidden();

  await say(user, 'all palms are dead');
  await user.tap('common.cancel');
  await say(user, 'palms 1 to 3 are sick');
  await user.tap('assistant.confirm');
  await user.tap('common.undo');
  await user.sees('assistant.outcomes.undone');
  for (const text of ['picked 20 kg each from palms 5-7', 'ask Yusuf to prune palm 9']) {
    await say(user, text);
    await user.tap('assistant.confirm');
    await expect(user.button('assistant.confirm')).toBeHidden();
  }

  await user.back();
  await user.untilSynced();
  const { harvests, tasks } = await onServer(farm);
  expect([harvests[0].kg, tasks[0].title]).toEqual([60, 'prune palm 9']);
  expect(farm.desk.palm(farm.farmId, 1).health).toBe('healthy');
});

test('a card whose palms were removed is asked again, and a lapse stops Confirm', async ({
  openPhone,
}) => {
  const { user, desk, farmId } = await atAssistant(openPhone);
  await say(user, 'picked 100 kg from palms 11-15');
  await expect(user.button('assistant.confirm')).toBeVisible();
  await desk.write(removePalms(farmId, palmsNumbered(desk, farmId, '11-13')));
  await desk.sync();
  await restart(user);
  await user.sees('assistant.outdated');
  await expect(user.button('assistant.confirm')).toBeHidden();
  await user.tap('assistant.resend');
  await user.sees('production.split', { total: 100, each: 50 });

  await lapse(desk);
  await restart(user);
  await user.sees('problems.renewFirst');
  for (const key of ['confirm', 'suggestions'])
    await expect(user.button(`assistant.${key}`)).toBeDisabled();
});

test('a restart keeps an unsent question, and does not bring back a sent one', async ({
  openPhone,
}) => {
  const { user } = await atAssistant(openPhone);
  const box = user.field('assistant.message');
  await box.fill('pruned palm 7');
  await restart(user);
  await expect(box).toHaveValue('pruned palm 7');
  await user.tap('assistant.send');
  await user.sees('work.types.pruning');
  await restart(user);
  await expect(box).toHaveValue('');
});

test('a failed question is resent in one tap, and its screen opens only from the card', async ({
  openPhone,
}) => {
  const { user } = await atAssistant(openPhone, { hasRecogniser: false });
  const allow = await refuseCalls(user.page, 'askAssistant');
  await user.text('assistant.questions.Water').tap();
  await user.sees('problems.unreachable');
  await allow();
  await user.tap('assistant.resend');
  await expect(user.page.getByText(/needs about [\d,]+ litres/)).toBeVisible();
  await expect(user.heading('assistant.title')).toBeVisible();
  await expect(user.button('assistant.holdToTalk')).toBeHidden();

  await user.tap('assistant.open');
  await expect(user.heading('water.title')).toBeVisible();
  await user.back();
  await user.tap('assistant.clear');
  await user.tap('common.clear');
  await expect(user.heading('assistant.suggestions')).toBeVisible();
});

test('hold to talk fills the box and sends nothing, and a denied microphone leaves typing', async ({
  openPhone,
}) => {
  const { user } = await atAssistant(openPhone);
  const box = user.field('assistant.message');
  await holdToTalk(user, null, () => user.sees('problems.microphoneDenied'));
  await box.fill('Today I');
  await holdToTalk(user, 'pruned palm 7', () => expect(box).toHaveValue('Today I pruned'));
  await expect(box).toHaveValue('Today I pruned palm 7');

  await user.back();
  await user.text('assistant.title').tap();
  await expect(user.heading('assistant.suggestions')).toBeVisible();
  await user.tap('assistant.send');
  await user.sees('work.types.pruning');
});
