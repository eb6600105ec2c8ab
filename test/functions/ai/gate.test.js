import assert from 'node:assert/strict';
import { test } from 'node:test';
import { doc, getDoc, setDoc, setLogLevel } from 'firebase/firestore/lite';
import { dayIn } from '../../../domain/days.js';
import { PATH } from '../../../domain/feeds.js';
import { MAX_PHOTO_CHARACTERS } from '../../../domain/limits.js';
import { TIERS } from '../../../domain/subscription.js';
import { diagnosePalm } from '../../../functions/ai/diagnosePalm.js';
import { examplePath } from '../../../functions/ai/examples.js';
import { allowancePath } from '../../../functions/ai/gate.js';
import { signedOutClient } from '../../support/client.js';
import { crewOnFarm, hired } from '../../support/crew.js';
import { DAY, manualClock } from '../../support/memory/clock.js';
import { dateRequest, frondRequest } from '../../support/photos.js';
import { appUrl } from '../../support/stack.js';
import { replying } from '../../support/watchedModel.js';
import { FEATURES, ownerOfFarm, refused, services, watch } from './support.js';

setLogLevel('silent');

const { owner, supervisor, worker, farmId } = await crewOnFarm();
const ownerId = owner.account.uid;
const ALLOWANCE = TIERS.standard.aiCallsPerDay;

const clock = manualClock(Date.now());
const diagnoseAs = ({ account }, fields) =>
  diagnosePalm({ ...services, clock }, account.uid, { ...frondRequest(farmId), ...fields });

const subscribe = (tier, expiresAt) =>
  services.db.doc(PATH.user(ownerId)).update({ subscription: { tier, expiresAt } });

async function onStandardWith(usage) {
  await subscribe('standard', clock.now() + 9 * DAY);
  await services.db.doc(allowancePath(ownerId)).set({ day: dayIn('UTC', clock.now()), ...usage });
}

test('each function serves a farm’s owner and supervisor, and nobody else', async () => {
  const people = [
    [owner, 'served'],
    [supervisor, 'served'],
    [worker, 'notAllowed'],
    [await hired(owner, 'supervisor', [await owner.addFarm()]), 'noAccess'],
    [(await ownerOfFarm()).phone, 'noAccess'],
    [{ client: signedOutClient() }, 'signedOut'],
  ];
  for (const [{ name }, requestFor] of FEATURES) {
    for (const [{ client }, expected] of people) {
      const outcome = await client.call(name, requestFor(farmId)).then(
        () => 'served',
        (error) => error.details?.reason,
      );
      assert.equal(outcome, expected, name);
    }
  }
});

test('a photo must be a JPEG’s own bytes, and small', async () => {
  const tooLarge = `data:image/jpeg;base64,/9j/${'A'.repeat(MAX_PHOTO_CHARACTERS)}`;
  for (const photo of [tooLarge, `${appUrl}/a.jpg`, 'data:image/jpeg;base64,aGk=', null])
    await refused(diagnoseAs(owner, { photo }), 'invalid');
  assert.equal(watch.requests.length, 0);
});

test('owner and staff share one allowance, however fast they ask, and it returns next day', async () => {
  await onStandardWith({ calls: ALLOWANCE - 2, failures: 0 });
  const calls = await Promise.allSettled(
    [owner, supervisor, owner, supervisor].map((phone) => diagnoseAs(phone)),
  );
  const refusals = calls.flatMap(({ reason }) => reason?.code ?? []);
  assert.deepEqual(refusals, ['allowanceSpent', 'allowanceSpent']);
  assert.equal(watch.requests.length, 2);

  await clock.advance(DAY);
  await diagnoseAs(supervisor);
  assert.equal(watch.requests.length, 3);
});

test('a failed call is free, but not for ever', async () => {
  await onStandardWith({ calls: 2 * ALLOWANCE - 2, failures: ALLOWANCE - 1 });
  watch.answer = replying('rubbish');
  await refused(diagnoseAs(owner), 'modelUnreadable');
  await refused(diagnoseAs(owner), 'modelUnreadable');
  await refused(diagnoseAs(owner), 'allowanceSpent');
});

test('a lapse stops owner and staff alike', async () => {
  await subscribe('premium', Date.now() - 1);
  for (const [call, requestFor] of FEATURES) {
    for (const { account } of [owner, supervisor])
      await refused(call(services, account.uid, requestFor(farmId)), 'subscriptionLapsed');
  }
  assert.equal(watch.requests.length, 0);
});

test('no phone can read or write the allowance or the examples', async () => {
  const example = examplePath({ ownerId, byUserId: ownerId, id: dateRequest(farmId).id });
  for (const path of [allowancePath(ownerId), example]) {
    await refused(getDoc(doc(owner.client.db, path)), 'permission-denied');
    await refused(setDoc(doc(owner.client.db, path), { calls: 0 }), 'permission-denied');
  }
});
