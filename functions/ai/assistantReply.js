import { z } from 'zod';
import { SUGGESTED_SCREENS } from '../../domain/assistant/screens.js';
import { WEIGHED_PER } from '../../domain/production/inputs.js';
import { GRADES } from '../../domain/records/harvests.js';
import { HEALTH_STATES } from '../../domain/records/palmFields.js';

const variant = (tag, name, shape) => z.object({ [tag]: z.enum([name]), ...shape });

const day = z
  .string()
  .regex(/^[0-9]{4}-[0-9]{2}-[0-9]{2}$/)
  .nullable();
const palmNumber = z.int().min(0).max(999_999_999);

// The model only names palms. The phone finds and counts them.
const palms = z.union([
  variant('by', 'all'),
  variant('by', 'variety', { variety: z.string().nullable() }),
  variant('by', 'numbers', { ranges: z.array(z.object({ from: palmNumber, to: palmNumber })) }),
]);

const change = z.union([
  variant('field', 'health', { value: z.enum(HEALTH_STATES) }),
  variant('field', 'variety', { value: z.string() }),
  variant('field', 'age', { value: z.number() }),
  variant('field', 'notes', { value: z.string() }),
]);

// Each is something that a supervisor may do too. None deletes, moves a palm or touches money.
const proposal = z.union([
  variant('kind', 'work', { palms, type: z.string(), date: day, note: z.string() }),
  variant('kind', 'update', { palms, change }),
  variant('kind', 'harvest', {
    palms,
    kg: z.number(),
    per: z.enum(WEIGHED_PER),
    grade: z.enum(GRADES).nullable(),
    date: day,
  }),
  variant('kind', 'task', {
    palms: palms.nullable(),
    title: z.string(),
    assignee: z.string().nullable(),
    due: day,
  }),
]);

/** All that the model can say to someone in a role. Anything else is no answer. */
export const replySchemaFor = (role) =>
  z
    .object({
      text: z.string(),
      proposal: proposal.nullable(),
      screen: z.enum(SUGGESTED_SCREENS[role]).nullable(),
    })
    .refine((reply) => reply.text.trim() || reply.proposal || reply.screen);
