import { farmFeed, userFeed } from '../feeds.js';
import { plainOperations } from './plainRecord.js';
import { isOwnRecord } from './sharedRecord.js';

// Only the functions that ask the model write these. A phone may delete one, and no more.
const operations = { delete: plainOperations({ editable: {} }).delete };

export const identifications = { feedOf: userFeed, operations, may: { supervisor: isOwnRecord } };

export const diagnoses = { feedOf: farmFeed, operations, may: { supervisor: isOwnRecord } };
