import { PALM_COLOURS } from '../../../dev/model/lookAtPhotos.js';
import { photoOf } from '../../support/photos.js';
import { atAssistant, holdToTalk, openTool, refuseCalls, say } from '../support/ai.js';
import { setAirplaneMode } from '../support/fixtures.js';
import { inspect } from '../support/inspect.js';
import { openPalm } from '../support/palms.js';
import { givePhoto } from '../support/photos.js';
import { tour } from '../support/tour.js';
import { atFarmHome, deskWithFarm } from '../support/user.js';

const REPORTS = {
  en: ['Pruned all Ajwa palms', 'Fertilised all palms of variety Khalas'],
  ar: ['قلّمت كل نخيل العجوة', 'سمّدت كل نخيل صنف الخلاص'],
  ur: ['عجوہ کی شاخ تراشی کی', 'خلاص کے تمام درختوں کو کھاد دی'],
};

const inspector = (user) => async (key, name) => {
  await user.sees(key);
  await inspect(user.page, name);
};

tour('photo analysis', async ({ openPhone, language }) => {
  const user = await atFarmHome(openPhone, (await deskWithFarm()).desk, { language });
  const inspectAt = inspector(user);
  await openTool(user, 'identify.title');
  await inspectAt('analysis.noHistory', 'identify');
  await givePhoto(user, 'photo.gallery', photoOf([125, 85, 85]));
  await inspectAt('analysis.uncertain', 'identify-result');
  await user.tap('identify.correct');
  await inspectAt('identify.teaches', 'identify-correct');
  await user.tap('common.close');
  await user.back();
  await user.back();

  await inspectAt('identify.hint', 'photo-tools');
  await user.back();
  await openPalm(user, 7);
  await user.tap('diagnosis.start');
  await inspectAt('analysis.noHistory', 'diagnosis');
  await user.radio('diagnosis.parts.trunk').tap();
  const photograph = () =>
    givePhoto(user, 'photo.camera', photoOf(PALM_COLOURS.trunk.redPalmWeevil));
  await photograph();
  await inspectAt('diagnosis.report', 'diagnosis-result');
  await user.button('common.delete').scrollIntoViewIfNeeded();
  await inspectAt('diagnosis.disclaimer', 'diagnosis-advice');
  await user.back();
  await refuseCalls(user.page, 'diagnosePalm');
  await photograph();
  await inspectAt('problems.unreachable', 'diagnosis-failed');
  await user.back();
  await setAirplaneMode(user.page, true);
  await photograph();
  await inspectAt('analysis.kept', 'diagnosis-queued');
  await user.back();
  await user.text('ailments.redPalmWeevil.name').scrollIntoViewIfNeeded();
  await inspectAt('analysis.states.waiting', 'diagnosis-history');
  await user.back();
  await user.button('diagnosis.start').scrollIntoViewIfNeeded();
  await inspectAt('diagnosis.start', 'palm-diagnoses');
});

tour('the assistant', async ({ openPhone, language }) => {
  const { user } = await atAssistant(openPhone, { language });
  const inspectAt = inspector(user);
  const [unmatched, report] = REPORTS[language];
  await inspectAt('assistant.suggestions', 'assistant');
  await user.text('assistant.questions.Calendar').tap();
  await inspectAt('assistant.open', 'assistant-answer');
  await say(user, unmatched);
  await user.page.getByText(user.t('problems.whichPalms')).waitFor();
  await holdToTalk(user, report, () => inspectAt('assistant.listening', 'assistant-listening'));
  await user.tap('assistant.send');
  await inspectAt('assistant.confirm', 'assistant-card');
  await user.tap('assistant.confirm');
  await inspectAt('assistant.outcomes.saved', 'assistant-saved');
  await setAirplaneMode(user.page, true);
  await user.field('assistant.message').fill(report);
  await user.tap('assistant.suggestions');
  await user.text('assistant.questions.Water').tap();
  await inspectAt('assistant.resend', 'assistant-failed');
});
