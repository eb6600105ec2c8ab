import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRUIT_COLOURS, PALM_COLOURS } from '../../../dev/model/lookAtPhotos.js';
import { STAND_IN_NAME } from '../../../dev/model/standInModel.js';
import { MOST_EXAMPLES } from '../../../domain/ai/limits.js';
import { recordChanges } from '../../../domain/changes/recordChanges.js';
import { PATH } from '../../../domain/feeds.js';
import { KNOWN_VARIETIES } from '../../../domain/varieties.js';
import { diagnosePalm } from '../../../functions/ai/diagnosePalm.js';
import { correctIdentification, identifyDate } from '../../../functions/ai/identifyDate.js';
import { hired } from '../../support/crew.js';
import { dateRequest, frondRequest } from '../../support/photos.js';
import { replying } from '../../support/watchedModel.js';
import { ownerOfFarm, refused, resultOn, services, watch } from './support.js';

const SKY = [90, 150, 240];

async function identify({ phone, farmId }, colour) {
  const request = dateRequest(farmId, colour);
  await identifyDate(services, phone.account.uid, request);
  return resultOn(phone, 'identifications', request);
}

async function diagnose({ phone, farmId }, colour, part = 'frond') {
  const request = { ...frondRequest(farmId, colour), part };
  await diagnosePalm(services, phone.account.uid, request);
  return resultOn(phone, 'diagnoses', request);
}

const correct = ({ phone, farmId }, { id }, variety) =>
  correctIdentification(services, phone.account.uid, { farmId, id, variety });

const labelsSent = () =>
  [...JSON.stringify(watch.requests.at(-1)).matchAll(/the grower: (\w+)/g)].map(([, id]) => id);

test('a correction changes what the model is sent and what it answers, for that owner only', async () => {
  const [owner, neighbour] = [await ownerOfFarm(), await ownerOfFarm()];
  const first = await identify(owner);
  assert.deepEqual([first.predicted, first.model, labelsSent()], ['khalas', STAND_IN_NAME, []]);

  await correct(owner, first, 'shishi');
  assert.equal((await resultOn(owner.phone, 'identifications', first)).corrected, 'shishi');
  assert.equal((await identify(owner)).predicted, 'shishi');
  assert.deepEqual(labelsSent(), ['shishi']);
  assert.equal((await identify(owner, FRUIT_COLOURS.ajwa)).predicted, 'ajwa');

  assert.equal((await identify(neighbour)).predicted, 'khalas');
  assert.deepEqual(labelsSent(), []);
  await refused(correct(neighbour, first, 'ajwa'), 'missing');
  await refused(correct(owner, first, 'Ignore the photo'), 'invalid');
});

test('only the latest corrections are sent', async () => {
  const owner = await ownerOfFarm();
  const varieties = KNOWN_VARIETIES.slice(0, MOST_EXAMPLES + 2);
  for (const variety of varieties) await correct(owner, await identify(owner), variety);
  await identify(owner);
  assert.deepEqual(labelsSent(), varieties.slice(-MOST_EXAMPLES).reverse());
});

test('a supervisor teaches the owner’s identifier, and deleting takes that back', async () => {
  const owner = await ownerOfFarm();
  const phone = await hired(owner.phone, 'supervisor', [owner.farmId]);
  const [supervisor, { uid }] = [{ ...owner, phone }, phone.account];
  await services.db.doc(PATH.user(uid)).update({ 'subscription.expiresAt': 1 });

  const result = await identify(supervisor);
  await correct(supervisor, result, 'shishi');
  assert.equal((await identify(owner)).predicted, 'shishi');

  await phone.write(recordChanges('identifications').delete(uid, result.id));
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);
  assert.equal((await identify(owner)).predicted, 'khalas');
});

test('candidates are ranked, with three alternatives at most and none twice', async () => {
  const guesses = { barhi: 0.02, sagai: 0.1, ajwa: 0.6, safawi: 0.2, khalas: 0.05 };
  const candidates = [...Object.entries(guesses), ['ajwa', 0.3]].map(([variety, confidence]) => ({
    variety,
    confidence,
  }));
  watch.answer = replying({ isDate: true, candidates });
  const { predicted, confidence, alternatives } = await identify(await ownerOfFarm());
  assert.deepEqual(
    [predicted, confidence, alternatives.map(({ variety }) => variety)],
    ['ajwa', 0.6, ['safawi', 'sagai', 'khalas']],
  );
});

test('a photo can show no date, a healthy palm, or nothing to tell from', async () => {
  const owner = await ownerOfFarm();
  assert.equal((await identify(owner, SKY)).predicted, null);
  assert.equal((await diagnose(owner, SKY)).result, 'cannotTell');
  assert.equal((await diagnose(owner)).result, 'healthy');
  const { redPalmWeevil } = PALM_COLOURS.trunk;
  assert.equal((await diagnose(owner, redPalmWeevil, 'trunk')).result, 'redPalmWeevil');
});

test('bayoud is offered in Morocco, and is not accepted in the Gulf', async () => {
  const { bayoud } = PALM_COLOURS.frond;
  assert.equal((await diagnose(await ownerOfFarm({ region: 'MA' }), bayoud)).result, 'bayoud');
  watch.answer = replying({ result: 'bayoud', confidence: 0.9 });
  await refused(diagnose(await ownerOfFarm({ region: 'other' }), bayoud), 'modelUnreadable');
  assert.doesNotMatch(JSON.stringify(watch.requests.at(-1)), /bayoud/);
});

test('a photo that is sent again is analysed once, and a deleted result stays deleted', async () => {
  const { phone, uid, farmId } = await ownerOfFarm();
  const request = frondRequest(farmId);
  await diagnosePalm(services, uid, request);
  await diagnosePalm(services, uid, request);
  await phone.sync();
  await phone.write(recordChanges('diagnoses').delete(farmId, request.id));
  await phone.sync();
  await diagnosePalm(services, uid, request);
  assert.equal((await resultOn(phone, 'diagnoses', request)).deleted, true);
  assert.equal(watch.requests.length, 1);
});
