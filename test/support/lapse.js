import { PATH } from '../../domain/feeds.js';
import { admin } from './admin.js';
import { DAY } from './memory/clock.js';

/** Makes it so that an owner's trial, and their staff's copy of it, ended yesterday. */
export async function lapse(owner, ...staff) {
  const end = ({ account }, field) =>
    admin.db.doc(PATH.user(account.uid)).update({ [`${field}.expiresAt`]: Date.now() - DAY });
  await Promise.all([
    end(owner, 'subscription'),
    ...staff.map((phone) => end(phone, 'teamSubscription')),
  ]);
}
