import { string } from 'yup';
import { PATH } from '../../domain/feeds.js';
import { Refusal } from '../../domain/refusal.js';
import { exactly, nameSchema, passes } from '../../domain/schemas.js';
import { CODE_MESSAGES } from '../signIn/codeMessages.js';

const profileSchema = exactly({
  name: nameSchema.min(1),
  language: string().oneOf(Object.keys(CODE_MESSAGES)),
});

/** The language is that of the server's mail and texts. Staff go by the name that their owner gave. */
export async function updateProfile({ db }, uid, fields) {
  if (!passes(profileSchema, fields)) throw new Refusal('invalid');
  const user = await db.doc(PATH.user(uid)).get();
  if (!user.exists || (fields.name && user.get('role') !== 'owner'))
    throw new Refusal('notAllowed');
  await user.ref.set(fields, { merge: true });
}
