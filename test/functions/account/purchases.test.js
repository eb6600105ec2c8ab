import assert from 'node:assert/strict';
import { test } from 'node:test';
import { subscriptionOf } from '../../../domain/subscription.js';
import { redeemPurchase } from '../../../functions/account/redeemPurchase.js';
import { admin } from '../../support/admin.js';
import { crewOnFarm } from '../../support/crew.js';
import { emulatorPhone } from '../../support/emulatorPhone.js';

const call = (phone, name, data) => phone.services.backend.call(name, data);
const buy = async (phone, tier) => (await call(phone, 'devPurchase', { tier })).proof;
const redeem = (phone, proof) => call(phone, 'redeemPurchase', { proof });

async function tierOn(phone) {
  await phone.sync();
  return subscriptionOf(phone.state().account).tier;
}

test('a purchase reaches the owner and their staff, who cannot redeem one themselves', async () => {
  const { owner, supervisor, worker } = await crewOnFarm();
  const proof = await buy(owner, 'standard');
  await assert.rejects(redeem(worker, proof), { code: 'notAllowed' });
  await redeem(owner, proof);
  for (const phone of [owner, supervisor, worker]) assert.equal(await tierOn(phone), 'standard');
});

test('one proof serves one account, also when two present it at once', async () => {
  const phones = [await emulatorPhone(), await emulatorPhone()];
  const proof = await buy(phones[0], 'premium');
  const outcomes = await Promise.allSettled(phones.map((phone) => redeem(phone, proof)));
  assert.deepEqual(outcomes.map(({ reason }) => reason?.code).sort(), ['purchaseTaken', undefined]);
  assert.deepEqual((await Promise.all(phones.map(tierOn))).sort(), ['premium', 'trial']);
});

test('restoring an older purchase leaves a newer one alone', async () => {
  const owner = await emulatorPhone();
  const [older, newer] = [await buy(owner, 'standard'), await buy(owner, 'premium')];
  for (const proof of [older, newer, older]) await redeem(owner, proof);
  assert.equal(await tierOn(owner), 'premium');
});

test('a made-up or expired proof buys nothing, and nor does any without a verifier', async () => {
  const owner = await emulatorPhone();
  for (const proof of ['made up', { tier: 'premium' }, null])
    await assert.rejects(redeem(owner, proof), { code: 'purchaseInvalid' });

  const redeemWith = (purchaseVerifier) =>
    redeemPurchase({ ...admin, purchaseVerifier }, owner.account.uid, { proof: 'any' });
  const verify = () => ({ purchaseId: 'old', tier: 'premium', expiresAt: 1 });
  await assert.rejects(redeemWith({ verify }), { code: 'purchaseExpired' });
  await assert.rejects(redeemWith(undefined), { code: 'billingUnavailable' });
  assert.equal(await tierOn(owner), 'trial');
});

test('a profile takes a name and a language, and never a role or a subscription', async () => {
  const owner = await emulatorPhone();
  for (const fields of [
    { role: 'worker' },
    { subscription: {} },
    { language: 'xx' },
    { name: '' },
  ]) {
    await assert.rejects(call(owner, 'updateProfile', fields), { code: 'invalid' });
  }
  await call(owner, 'updateProfile', { name: 'Grower', language: 'ur' });
  await owner.sync();
  const { name, language, role } = owner.state().account;
  assert.deepEqual([name, language, role], ['Grower', 'ur', 'owner']);
});
