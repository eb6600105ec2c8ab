import { PATH } from '../../domain/feeds.js';

/** Copies the role in a user's document, which only the server writes, to their claim. */
export async function refreshRole({ db, auth }, uid) {
  const role = (await db.doc(PATH.user(uid)).get()).get('role');
  // On the user and not in a custom token, where a role would outlive a demotion.
  await auth.setCustomUserClaims(uid, { role });
  return { role };
}
