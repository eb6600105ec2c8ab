import { createHash } from 'node:crypto';

/** An address may hold a slash, which a document's id may not. */
export const documentId = (text) => createHash('sha256').update(text).digest('hex');
