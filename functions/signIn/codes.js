import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { documentId } from './documentId.js';
import { refusal } from './refusal.js';

export const CODE_MINUTES = 10;
const MAX_TRIES = 5;

// There are only a million codes, so a fast hash would hide nothing from a reader of the database.
const hashCode = (code, salt) => promisify(scrypt)(code, salt, 32);

export const codeDocument = (db, address) => db.doc(`signInCodes/${documentId(address)}`);

export const randomCode = () => String(randomInt(1_000_000)).padStart(6, '0');

/** Makes `code` the one code that opens `address`. */
export async function storeCode({ db, clock }, address, { code, language }) {
  const salt = randomBytes(16).toString('hex');
  await codeDocument(db, address).set({
    salt,
    hash: await hashCode(code, salt),
    language,
    tries: 0,
    expiresAt: new Date(clock.now() + CODE_MINUTES * 60_000),
  });
}

function countTry({ db, clock }, address) {
  const ref = codeDocument(db, address);
  return db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(ref)).data();
    if (!stored || stored.expiresAt.toMillis() <= clock.now()) throw refusal('codeExpired');
    if (stored.tries >= MAX_TRIES) throw refusal('tooManyTries');
    const tries = stored.tries + 1;
    transaction.update(ref, { tries });
    return { ...stored, tries };
  });
}

/** Gives the stored code's record if `guess` is right, and refuses otherwise. */
export async function checkCode(services, address, guess) {
  if (typeof guess !== 'string' || !/^\d{6}$/.test(guess)) throw refusal('codeWrong');
  // The try is committed before the guess is looked at, so parallel guesses each cost one.
  const stored = await countTry(services, address);
  if (timingSafeEqual(await hashCode(guess, stored.salt), stored.hash)) return stored;
  throw refusal(stored.tries < MAX_TRIES ? 'codeWrong' : 'tooManyTries');
}

/** Uses up a checked code. Of several calls with the same code, one succeeds. */
export function spendCode({ db }, address, { salt }) {
  const ref = codeDocument(db, address);
  return db.runTransaction(async (transaction) => {
    if ((await transaction.get(ref)).get('salt') !== salt) throw refusal('codeExpired');
    transaction.delete(ref);
  });
}
