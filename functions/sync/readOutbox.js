import { array, number, object } from 'yup';
import { PATH } from '../../domain/feeds.js';
import { BATCH } from '../../domain/limits.js';
import { Refusal } from '../../domain/refusal.js';
import { idSchema, passes } from '../../domain/schemas.js';

const wholeNumber = number().strict().integer().max(Number.MAX_SAFE_INTEGER).required();

const itemsSchema = array(
  object({ seq: wholeNumber.min(1), updatedAt: wholeNumber, after: wholeNumber.optional() }),
)
  .json()
  .max(BATCH.changes)
  .required();

/** The batch that the caller has written to their own outbox document. */
export async function readOutbox(db, uid, installId) {
  if (!passes(idSchema, installId)) throw new Refusal('invalid');

  const outbox = (await db.doc(PATH.outbox(uid, installId)).get()).data();
  const items = await itemsSchema.validate(outbox?.items).catch(() => {
    throw new Refusal('invalid');
  });
  return { uid, installId, sentAt: outbox.sentAt, items };
}
