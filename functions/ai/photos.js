import { number, string } from 'yup';
import { z } from 'zod';
import { PATH } from '../../domain/feeds.js';
import { MAX_PHOTO_CHARACTERS } from '../../domain/limits.js';
import { Refusal } from '../../domain/refusal.js';
import { exactly, idSchema, photoSchema } from '../../domain/schemas.js';
import { newHead, readHead, readRecord, writeRecord } from '../sync/records.js';

/** Only a JPEG's own bytes will do: given an address, the model's server would fetch it. */
export const jpegSchema = (characters) =>
  string()
    .required()
    .max(characters)
    .matches(/^data:image\/jpeg;base64,\/9j\/[A-Za-z0-9+/]+={0,2}$/);

export const photoRequest = (fields) =>
  exactly({
    id: idSchema,
    farmId: idSchema,
    photo: jpegSchema(MAX_PHOTO_CHARACTERS),
    photoPath: photoSchema,
    takenAt: number().integer().min(0).required(),
    ...fields,
  });

export const confidenceSchema = z.number().min(0).max(1);

export const textPart = (text) => ({ type: 'text', text });
export const imagePart = (url, detail) => ({ type: 'image_url', image_url: { url, detail } });

/** The phone names the result, so a photo that is sent again after a lost reply is analysed once. */
export const isAnalysed = async ({ db }, address) =>
  (await db.doc(PATH.record(address)).get()).exists;

/** Stores what the model found in a request's photo, unless a twin of that request already has. */
export async function storeAnalysis(workspace, { uid, address, request, findings }) {
  const head = (await readHead(workspace, address.feedId)) ?? newHead(uid);
  if (head.deleted || !(await workspace.get(PATH.user(uid)))) throw new Refusal('noAccess');
  if (await readRecord(workspace, address)) return false;

  const { id, farmId, photoPath, takenAt } = request;
  const record = { id, farmId, photoPath, byUserId: uid, ...findings };
  await writeRecord(
    workspace,
    address,
    { ...record, takenAt: Math.min(takenAt, workspace.now), updatedAt: workspace.now },
    head,
  );
  return true;
}
