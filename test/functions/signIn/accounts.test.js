import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTrial } from '../../../domain/subscription.js';
import { admin } from '../../support/admin.js';
import { newAddress } from '../../support/inbox.js';
import { signInServer } from '../../support/signInServer.js';

const profileOf = async (uid) => (await admin.db.doc(`users/${uid}`).get()).data();
const claimsOf = async (uid) => (await admin.auth.getUser(uid)).customClaims;

test('a first sign-in makes an owner and starts the trial', async () => {
  const server = signInServer();
  const address = newAddress();
  const { uid } = await server.signIn(address, { language: 'ur' });

  assert.deepEqual(await claimsOf(uid), { role: 'owner' });
  assert.deepEqual(await profileOf(uid), {
    role: 'owner',
    address,
    language: 'ur',
    subscription: startTrial(server.services.clock.now()),
    invitations: [],
    feeds: {},
  });
});

test('asking for a code creates no account', async () => {
  const address = newAddress();
  await signInServer().request(address);
  await assert.rejects(admin.auth.getUserByEmail(address), { code: 'auth/user-not-found' });
});

test('a later sign-in neither restarts the trial nor resets the role', async () => {
  const server = signInServer();
  const address = newAddress();
  const { uid } = await server.signIn(address);
  await admin.auth.setCustomUserClaims(uid, { role: 'worker' });
  await admin.db.doc(`users/${uid}`).update({ role: 'worker' });
  const before = await profileOf(uid);

  server.advance(60 * 24 * 3_600_000);
  assert.deepEqual(await server.signIn(address), { uid, role: 'worker', address });
  assert.deepEqual(await claimsOf(uid), { role: 'worker' });
  assert.deepEqual(await profileOf(uid), before);
});

test('a first sign-in that stopped before the profile is finished by the next', async () => {
  const address = newAddress();
  const { uid } = await admin.auth.createUser({ email: address, emailVerified: true });

  assert.equal((await signInServer().signIn(address)).uid, uid);
  assert.deepEqual(await claimsOf(uid), { role: 'owner' });
  assert.equal((await profileOf(uid)).subscription.tier, 'trial');
});

test('a first sign-in that stopped before the claim is finished by Retry, with the same code', async (t) => {
  const server = signInServer();
  const address = newAddress();
  const code = await server.codeFor(address);
  t.mock.method(admin.auth, 'setCustomUserClaims', () => Promise.reject(new Error('outage')), {
    times: 1,
  });

  await assert.rejects(server.verify(address, code), /outage/);
  const { account } = await server.verify(address, code);
  assert.deepEqual(await claimsOf(account.uid), { role: 'owner' });
});

test('someone who claimed an address without proof does not share the account of its owner', async () => {
  const address = newAddress();
  const squatter = await admin.auth.createUser({ email: address, password: 'not-my-address' });

  assert.notEqual((await signInServer().signIn(address)).uid, squatter.uid);
  await assert.rejects(admin.auth.getUser(squatter.uid), { code: 'auth/user-not-found' });
});
