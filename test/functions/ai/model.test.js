import assert from 'node:assert/strict';
import { test } from 'node:test';
import { standInModel } from '../../../dev/model/standInModel.js';
import { sendJson } from '../../../dev/model/startModel.js';
import { urlOf } from '../../../dev/stack/addresses.js';
import { identifyDate } from '../../../functions/ai/identifyDate.js';
import { modelFromSettings } from '../../../functions/services/chatModel.js';
import { dateRequest } from '../../support/photos.js';
import { replying, saying } from '../../support/watchedModel.js';
import { FEATURES, ownerOfFarm, refused, services, watch } from './support.js';

const { phone, uid, farmId } = await ownerOfFarm();
const impatient = { ...services, model: standInModel(watch.port, { timeLimitMs: 100 }) };

const failing = (status) => (response) => sendJson(response, status, { error: { message: 'No.' } });

const MISBEHAVIOURS = {
  'never answers': [() => {}, 'modelSlow'],
  'stalls in mid-reply': [
    (response) => response.writeHead(200, { 'Content-Type': 'application/json' }).write('{"id":'),
    'modelSlow',
  ],
  'drops the connection': [(response) => response.destroy(), 'modelFailed'],
  'rejects the key': [failing(401), 'modelFailed'],
  'breaks down': [failing(500), 'modelFailed'],
  'is over its rate limit': [failing(429), 'modelBusy'],
  refuses: [saying({ refusal: 'I cannot help with that.' }), 'modelDeclined'],
  'is filtered': [saying({}, 'content_filter'), 'modelDeclined'],
  'is cut short': [saying({ content: '{"' }, 'length'), 'modelUnreadable'],
  'says nothing': [saying({}), 'modelUnreadable'],
  'answers in prose': [saying({ content: 'A fine Ajwa!' }), 'modelUnreadable'],
  'answers in another shape': [replying({ answer: 42 }), 'modelUnreadable'],
  'is a web page': [(response) => response.end('<html>'), 'modelUnreadable'],
};

for (const [misbehaviour, [answer, reason]] of Object.entries(MISBEHAVIOURS)) {
  test(`a model that ${misbehaviour} gives ${reason}, and nothing is stored`, async () => {
    const { cursors } = phone.state();
    watch.answer = answer;
    for (const [call, requestFor] of FEATURES)
      await refused(
        call(reason === 'modelSlow' ? impatient : services, uid, requestFor(farmId)),
        reason,
      );
    await phone.sync();
    assert.deepEqual(phone.state().cursors, cursors);
  });
}

test('an unlisted variety, an impossible confidence or a date with no variety is no answer', async () => {
  for (const candidates of [
    [{ variety: 'banana', confidence: 0.9 }],
    [{ variety: 'ajwa', confidence: 90 }],
    [],
  ]) {
    watch.answer = replying({ isDate: true, candidates });
    await refused(identifyDate(services, uid, dateRequest(farmId)), 'modelUnreadable');
  }
});

test('the settings name the address, model and key, and without them nothing is asked', async () => {
  const settings = { MODEL_NAME: 'palm-1', MODEL_API_KEY: 'secret' };
  const identifyWith = (all) =>
    identifyDate({ ...services, model: modelFromSettings(all) }, uid, dateRequest(farmId));
  assert.equal(modelFromSettings(settings), undefined);
  await refused(identifyWith(settings), 'modelNotSetUp');

  await identifyWith({ ...settings, MODEL_URL: `${urlOf(watch.port)}/v1` });
  const [{ model, response_format: format }] = watch.requests;
  assert.deepEqual(
    [model, watch.headers.authorization, format.type, format.json_schema.strict],
    ['palm-1', 'Bearer secret', 'json_schema', true],
  );
});
