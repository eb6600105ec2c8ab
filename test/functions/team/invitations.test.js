import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newMember } from '../../../dev/sample/records.js';
import { memberChanges } from '../../../domain/changes/teamChanges.js';
import { emulatorPhone } from '../../support/emulatorPhone.js';
import { newId } from '../../support/headlessPhone.js';
import { messagesTo, newAddress } from '../../support/inbox.js';
import { lapse } from '../../support/lapse.js';

const call = (phone, name, data) => phone.services.backend.call(name, data);

async function invited(address = newAddress()) {
  const owner = await emulatorPhone();
  const memberId = newId();
  await owner.write(newMember(memberId, { name: 'Climber', farmIds: [], address }));
  await owner.sync();
  const invite = (from = owner) => call(from, 'inviteMember', { memberId, language: 'ar' });
  await invite();
  const answer = (phone, accept = true) => call(phone, 'answerInvitation', { memberId, accept });
  return { owner, memberId, address, invite, answer };
}

test('an invitation waits for its address, and makes nobody staff until they accept', async () => {
  const { owner, address, answer } = await invited();
  assert.match((await messagesTo(address))[0].text, /صنوان/);
  const invitee = await emulatorPhone(address);
  await invitee.sync();
  const { role, invitations } = invitee.state().account;
  assert.deepEqual([role, invitations[0].from], ['owner', owner.account.address]);

  assert.deepEqual(await answer(invitee, false), { role: 'owner' });
  await invitee.sync();
  assert.deepEqual(invitee.state().account.invitations, []);
});

test('only the owner invites, and only the invited address accepts', async () => {
  const { invite, answer } = await invited();
  const other = await emulatorPhone();
  await assert.rejects(invite(other), { code: 'missing' });
  await assert.rejects(answer(other), { code: 'invitationGone' });
});

for (const fields of [{ address: newAddress() }, { role: 'supervisor' }, { archived: true }]) {
  test(`a change of ${Object.keys(fields)} withdraws the invitation`, async () => {
    const { owner, memberId, address, answer } = await invited();
    await owner.write(memberChanges.update(memberId, memberId, fields));
    await owner.write(memberChanges.update(memberId, memberId, { archived: false }));
    await owner.sync();
    await assert.rejects(answer(await emulatorPhone(address)), { code: 'invitationGone' });
  });
}

test('nobody is invited after a lapse', async () => {
  const { owner, invite } = await invited();
  await lapse(owner);
  await assert.rejects(invite(), { code: 'renewFirst' });
});

test('an account has one role', async () => {
  const [farmer, hand] = [await emulatorPhone(), await emulatorPhone()];
  await farmer.addFarm();
  await farmer.sync();
  await assert.rejects((await invited(farmer.account.address)).answer(farmer), {
    code: 'ownsFarms',
  });

  assert.deepEqual(await (await invited(hand.account.address)).answer(hand), { role: 'worker' });
  await assert.rejects((await invited(hand.account.address)).answer(hand), {
    code: 'alreadyStaff',
  });
});

test('invitations to one address are rate-limited', async () => {
  const { invite } = await invited();
  await invite();
  await invite();
  await assert.rejects(invite(), { code: 'tooManyRequests' });
});
