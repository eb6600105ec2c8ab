import { HttpsError } from 'firebase-functions/https';
import { array, number, object } from 'yup';
import { PATH } from '../../domain/feeds.js';
import { BATCH } from '../../domain/limits.js';
import { idSchema, passes } from '../../domain/schemas.js';

const wholeNumber = number().strict().integer().max(Number.MAX_SAFE_INTEGER).required();

const itemsSchema = array(object({ seq: wholeNumber.min(1), updatedAt: wholeNumber }))
  .json()
  .max(BATCH.changes)
  .required();

/** The batch that the caller has written to their own outbox document. */
export async function readOutbox(db, { auth, data }) {
  if (!auth?.token.role) throw new HttpsError('unauthenticated', 'Sign in first.');
  const installId = data?.installId;
  if (!passes(idSchema, installId)) throw new HttpsError('invalid-argument', 'Bad install id.');

  const outbox = (await db.doc(PATH.outbox(auth.uid, installId)).get()).data();
  const items = await itemsSchema.validate(outbox?.items).catch(() => {
    throw new HttpsError('invalid-argument', 'The outbox holds no readable batch.');
  });
  return { uid: auth.uid, installId, sentAt: outbox.sentAt, items };
}
