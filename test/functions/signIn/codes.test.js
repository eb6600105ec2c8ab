import assert from 'node:assert/strict';
import { scryptSync } from 'node:crypto';
import { test } from 'node:test';
import { codeDocument, randomCode } from '../../../functions/signIn/codes.js';
import { admin } from '../../support/admin.js';
import { newAddress } from '../../support/inbox.js';
import { refused, signInServer, tally } from '../../support/signInServer.js';

async function sentCode() {
  const server = signInServer();
  const address = newAddress();
  const code = await server.codeFor(address);
  const offBy = (offset) => String((Number(code) + offset) % 1_000_000).padStart(6, '0');
  return {
    server,
    address,
    code,
    guessRight: () => server.verify(address, code),
    guessWrong: (offset = 1) => server.verify(address, offBy(offset)),
  };
}

test('codes have six digits, and every digit turns up in every place', () => {
  const codes = Array.from({ length: 2000 }, randomCode);
  assert.ok(codes.every((code) => /^\d{6}$/.test(code)));
  for (let place = 0; place < 6; place++) {
    assert.equal(new Set(codes.map((code) => code[place])).size, 10);
  }
});

test('only a salted hash of the code is stored', async () => {
  const { address, code } = await sentCode();
  const stored = (await codeDocument(admin.db, address).get()).data();
  assert.deepEqual(Object.keys(stored).sort(), ['expiresAt', 'hash', 'language', 'salt', 'tries']);
  assert.deepEqual(stored.hash, scryptSync(code, stored.salt, 32));
});

test('a code works once, even when it is sent three times at once', async () => {
  const { guessRight } = await sentCode();
  assert.deepEqual(await tally([guessRight(), guessRight(), guessRight()]), {
    accepted: 1,
    codeExpired: 2,
  });
  await assert.rejects(guessRight(), refused('codeExpired'));
});

test('a code lasts ten minutes', async () => {
  const [inTime, late] = [await sentCode(), await sentCode()];
  inTime.server.advance(599_999);
  late.server.advance(600_000);
  assert.ok((await inTime.guessRight()).token);
  await assert.rejects(late.guessRight(), refused('codeExpired'));
});

test('the fifth try may be right, but not the sixth', async () => {
  const [lucky, lockedOut] = [await sentCode(), await sentCode()];
  for (let tries = 0; tries < 4; tries++) {
    await assert.rejects(lucky.guessWrong(), refused('codeWrong'));
    await assert.rejects(lockedOut.guessWrong(), refused('codeWrong'));
  }
  assert.ok((await lucky.guessRight()).token);
  await assert.rejects(lockedOut.guessWrong(), refused('tooManyTries'));
  await assert.rejects(lockedOut.guessRight(), refused('tooManyTries'));
  assert.equal((await lockedOut.server.signIn(lockedOut.address)).address, lockedOut.address);
});

test('twenty guesses at once still get five tries', async () => {
  const { address, guessRight, guessWrong } = await sentCode();
  const guesses = Array.from({ length: 20 }, (_, index) => guessWrong(index + 1));
  // After the fifth they are refused, or lose the contest for the document, without being compared.
  const { accepted, codeWrong } = await tally(guesses);
  assert.deepEqual({ accepted, codeWrong }, { accepted: undefined, codeWrong: 4 });
  assert.equal((await codeDocument(admin.db, address).get()).get('tries'), 5);
  await assert.rejects(guessRight(), refused('tooManyTries'));
});

test('a new code cancels the last', async () => {
  const { server, address, guessRight: guessOld } = await sentCode();
  const newer = await server.codeFor(address);
  await assert.rejects(guessOld(), refused('codeWrong'));
  assert.ok((await server.verify(address, newer)).token);
});

test('a code opens no other address, and nothing but the code opens its own', async () => {
  const { server, address, code } = await sentCode();
  await assert.rejects(server.verify(newAddress(), code), refused('codeExpired'));
  for (const guess of [undefined, '', [code], `${code}0`]) {
    await assert.rejects(server.verify(address, guess), refused('codeWrong'));
  }
});
