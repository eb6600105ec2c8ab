import assert from 'node:assert/strict';
import { after, beforeEach } from 'node:test';
import { answerAsStandIn } from '../../../dev/model/startModel.js';
import { askAssistant } from '../../../functions/ai/askAssistant.js';
import { diagnosePalm } from '../../../functions/ai/diagnosePalm.js';
import { identifyDate } from '../../../functions/ai/identifyDate.js';
import { addressOfResult } from '../../../src/store/analysisSelectors.js';
import { recordFor } from '../../../src/store/view.js';
import { admin } from '../../support/admin.js';
import { questionRequest } from '../../support/assistant.js';
import { emulatorPhone } from '../../support/emulatorPhone.js';
import { dateRequest, frondRequest } from '../../support/photos.js';
import { watchedModel } from '../../support/watchedModel.js';

export const watch = await watchedModel();
beforeEach(() => Object.assign(watch, { requests: [], answer: answerAsStandIn }));
after(watch.close);

export const services = { ...admin, model: watch.model };

/** Each function that asks the model, with a good request for a farm. */
export const FEATURES = [
  [identifyDate, dateRequest],
  [diagnosePalm, frondRequest],
  [askAssistant, questionRequest],
];

export const refused = (call, code) => assert.rejects(call, { code });

export async function ownerOfFarm(fields) {
  const phone = await emulatorPhone();
  const farmId = await phone.addFarm(10, fields);
  await phone.sync();
  return { phone, farmId, uid: phone.account.uid };
}

/** The result of a request, as it reaches a phone. */
export async function resultOn(phone, entity, request) {
  await phone.sync();
  return recordFor(phone.state().feeds, addressOfResult(phone.account, { entity, ...request }));
}
