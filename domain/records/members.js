import { array, boolean, string } from 'yup';
import {
  amountSchema,
  currencySchema,
  daySchema,
  idSchema,
  monthSchema,
  nameSchema,
  noteSchema,
  photoSchema,
} from '../schemas.js';
import { memberFeed } from '../feeds.js';
import { plainOperations } from './plainRecord.js';

// A person and all that is kept about them. Only their owner writes these.

export const STAFF_ROLES = ['worker', 'supervisor'];
export const PAY_KINDS = ['salary', 'advance', 'bonus', 'deduction'];
export const LEAVE_TYPES = ['annual', 'sick', 'unpaid'];

const farmIds = array(idSchema).max(200).required();

export const MEMBER_FIELDS = {
  name: nameSchema.required(),
  role: string().oneOf(STAFF_ROLES).required(),
  farmIds,
  baseSalary: amountSchema.nullable().defined(),
  currency: currencySchema.required(),
  address: string().max(254).nullable().defined(),
  archived: boolean().required(),
};

export const PAY_FIELDS = {
  editable: { amount: amountSchema.required(), note: noteSchema.defined() },
  // The currency and farms are the person's when the item was made, so that the past never changes.
  fixed: {
    kind: string().oneOf(PAY_KINDS).required(),
    month: monthSchema,
    currency: currencySchema.required(),
    farmIds,
  },
};

export const DOCUMENT_FIELDS = {
  title: nameSchema.required(),
  expiresOn: daySchema.required(),
  photoPath: photoSchema,
};

export const LEAVE_FIELDS = {
  type: string().oneOf(LEAVE_TYPES).required(),
  from: daySchema.required(),
  to: daySchema.required(),
};

const inMemberFeed = (fields) => ({ feedOf: memberFeed, operations: plainOperations(fields) });

export const members = { ...inMemberFeed({ editable: MEMBER_FIELDS }), holdsFeed: true };
export const payItems = inMemberFeed(PAY_FIELDS);
export const documents = inMemberFeed({ editable: DOCUMENT_FIELDS });
export const leave = inMemberFeed({ editable: LEAVE_FIELDS });
