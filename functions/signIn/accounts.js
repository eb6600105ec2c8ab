import { startTrial } from '../../domain/subscription.js';
import { waitingInvitations } from '../team/invitations.js';
import { refreshRole } from '../team/refreshRole.js';

const ALREADY_EXISTS = ['auth/email-already-exists', 'auth/phone-number-already-exists'];

async function findOrCreateUser(auth, { kind, value }) {
  const identity =
    kind === 'email' ? { email: value, emailVerified: true } : { phoneNumber: value };
  try {
    return await auth.createUser(identity);
  } catch (error) {
    if (!ALREADY_EXISTS.includes(error.code)) throw error;
  }
  if (kind === 'phone') return auth.getUserByPhoneNumber(value);

  const user = await auth.getUserByEmail(value);
  if (user.emailVerified) return user;
  // Firebase's own API lets anyone claim an address unproven. Its owner must not join their account.
  await auth.deleteUser(user.uid);
  return auth.createUser(identity);
}

/**
 * Finds or creates the account of a proven address. Each step adds only what is missing, so a
 * first sign-in that stopped halfway is finished by the next, and nothing is ever reset.
 */
export async function openAccount({ auth, db, clock }, address, language) {
  const { uid } = await findOrCreateUser(auth, address);
  const ref = db.doc(`users/${uid}`);

  await db.runTransaction(async (transaction) => {
    const [profile, waiting] = await transaction.getAll(ref, waitingInvitations(db, address.value));
    if (profile.exists) return;
    transaction.delete(waiting.ref).create(ref, {
      role: 'owner',
      address: address.value,
      language,
      subscription: startTrial(clock.now()),
      invitations: waiting.get('invitations') ?? [],
      feeds: {},
    });
  });

  const { role } = await refreshRole({ db, auth }, uid);
  return { uid, role, address: address.value };
}
