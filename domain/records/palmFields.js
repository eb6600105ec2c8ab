import { string } from 'yup';
import { MAX_PALM_NUMBER } from '../limits.js';
import { daySchema, nameSchema, noteSchema, numberSchema, satisfying } from '../schemas.js';

export const HEALTH_STATES = ['healthy', 'watch', 'sick', 'dead'];
export const NEEDING_CARE = ['watch', 'sick'];

const isWithin = (degrees, limit) => typeof degrees === 'number' && Math.abs(degrees) <= limit;

export const isPosition = ({ lat, lng }) => isWithin(lat, 90) && isWithin(lng, 180);

export const PALM_FIELDS = {
  number: numberSchema.integer().min(1).max(MAX_PALM_NUMBER).required(),
  position: satisfying(isPosition).required(),
  variety: nameSchema.min(1).nullable().defined(),
  plantedOn: daySchema.nullable().defined(),
  health: string().oneOf(HEALTH_STATES).required(),
  notes: noteSchema.defined(),
};
