import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callerOf } from '../../../functions/signIn/caller.js';
import { sendLog } from '../../../functions/signIn/rateLimits.js';
import { admin } from '../../support/admin.js';
import { messagesTo, newAddress } from '../../support/inbox.js';
import { newNetwork, refused, signInServer, tally } from '../../support/signInServer.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const mustWait = (retryAfterMs) => refused('tooManyRequests', { retryAfterMs });

test('an address gets three codes a minute, however it is typed, and is told how long to wait', async () => {
  const { request, advance } = signInServer();
  const address = newAddress();
  assert.deepEqual(await request(address), { resendAfterMs: 30_000 });
  await request(address.toUpperCase());
  assert.deepEqual(await request(` ${address}`), { resendAfterMs: MINUTE });

  advance(45_000);
  await assert.rejects(request(address), mustWait(15_000));
  advance(15_000);
  await request(address);
  assert.equal((await messagesTo(address)).length, 4);
});

test('requests at once, from different callers, cannot outrun the limit of an address', async () => {
  const address = newAddress();
  const requests = Array.from({ length: 5 }, () => signInServer().request(address));
  assert.deepEqual(await tally(requests), { accepted: 3, tooManyRequests: 2 });
  assert.equal((await messagesTo(address)).length, 3);
});

for (const { sends, period, everyMs, waitMs } of [
  { sends: 8, period: 'an hour', everyMs: MINUTE, waitMs: 52 * MINUTE },
  { sends: 15, period: 'a day', everyMs: 20 * MINUTE, waitMs: DAY - 300 * MINUTE },
]) {
  test(`an address gets ${sends} codes ${period}`, async () => {
    const { request, advance } = signInServer();
    const address = newAddress();
    for (let sent = 0; sent < sends; sent++) {
      await request(address);
      advance(everyMs);
    }
    await assert.rejects(request(address), mustWait(waitMs));
  });
}

test('a caller gets 60 codes an hour, whatever address it claims to have', async () => {
  const { request } = signInServer();
  const network = newNetwork();
  const from = (host) => ({ forwardedFor: `${newNetwork()}::1, ${network}::${host}` });
  for (let sent = 0; sent < 60; sent++) await request(newAddress(), from(sent));

  await assert.rejects(request(newAddress(), from(60)), mustWait(60 * MINUTE));
  assert.ok(await request(newAddress()), 'another caller is not held up');
});

test('an IPv4 caller is the last hop, in either notation', () => {
  const callerFor = (header) =>
    callerOf({ rawRequest: { headers: { 'x-forwarded-for': header } } });
  assert.equal(callerFor('192.0.2.1, 203.0.113.7'), '203.0.113.7');
  assert.equal(callerFor('::ffff:203.0.113.7'), '203.0.113.7');
});

test('a count expires with its longest period', async () => {
  const { request, services } = signInServer();
  const address = newAddress();
  await request(address);
  const log = await sendLog(admin.db, 'address', address).get();
  assert.equal(log.get('expiresAt').toMillis(), services.clock.now() + DAY);
});
