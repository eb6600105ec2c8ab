import { customAlphabet } from 'nanoid';
import { memberChanges } from '../../domain/changes/teamChanges.js';
import { ID_ALPHABET, ID_LENGTH } from '../../domain/schemas.js';

export const newId = customAlphabet(ID_ALPHABET, ID_LENGTH);

export const newMember = (id, fields) =>
  memberChanges.create(id, id, {
    role: 'worker',
    baseSalary: 1500,
    currency: 'SAR',
    address: null,
    archived: false,
    ...fields,
  });
