import { newMember } from '../../../dev/sample/records.js';
import { addExpense, addSale } from '../../../domain/changes/booksChanges.js';
import { createFarm } from '../../../domain/changes/farmChanges.js';
import { plantPalms } from '../../../domain/changes/palmChanges.js';
import { recordChanges } from '../../../domain/changes/recordChanges.js';
import { assignTask } from '../../../domain/changes/teamChanges.js';
import { dateRequest, frondRequest } from '../../support/photos.js';

const DAY = '2026-01-05';
const HARVEST = { kg: 20, grade: 'A', date: DAY };
const FARM = ['owner', 'supervisor'];
const PERSON = ['owner', 'worker'];

/**
 * For each kind of record: who `reads` it; how the owner would `make` one with an id; the `bodies` of
 * its other changes; and who besides the owner `may` make each change to the owner's record.
 * Records about a person are the worker's. `at` is where the record ends up, if not where it was made.
 * A record that holds a feed is tried on the `existing` one, since staff cannot see a new one.
 * One that only a function makes comes from `analyse(owner)`, which gives its holder and id.
 */
export function recordTable({ farm, palms, memberId }) {
  const plain = (entity, holderId, fields) => (id) =>
    recordChanges(entity).create(holderId, id, fields);
  const task = (id) =>
    assignTask(farm, { id, loggedAt: 1, title: 'Prune', due: DAY, assigneeId: memberId });
  const member = (id) => newMember(id, { name: 'Another', farmIds: [farm.id] });
  let year = 2000;

  return {
    farms: {
      reads: FARM,
      make: (id) => createFarm(id, { name: 'Another' }),
      existing: farm.id,
      bodies: { update: { fields: { palmValue: 1 } } },
    },
    palms: {
      reads: FARM,
      make: (id) => plantPalms(farm.id, id, [{ number: 99, lat: 25, lng: 49 }]),
      bodies: {
        update: { edits: [{ field: 'health', slots: [[0, 0]], value: 'sick' }] },
        delete: { slots: [[0, 0]] },
      },
      may: { update: ['supervisor'] },
    },
    workEntries: {
      reads: FARM,
      make: plain('workEntries', farm.id, {
        type: 'pruning',
        date: DAY,
        note: '',
        loggedAt: 1,
        palms,
      }),
      bodies: { update: { fields: { note: 'Changed' } }, attach: { palms }, detach: { palms } },
      may: { create: ['supervisor'] },
    },
    harvests: {
      reads: FARM,
      make: plain('harvests', farm.id, { ...HARVEST, loggedAt: 1, palms }),
      bodies: {
        update: { fields: { kg: 25 }, palms },
        separate: { fields: { kg: 25 }, seen: HARVEST, palmId: `${Object.keys(palms)[0]}.0` },
        detach: { palms },
      },
      may: { create: ['supervisor'] },
    },
    sales: {
      reads: ['owner'],
      make: (id) => addSale(farm.id, { id, date: DAY, kg: 20, unitPrice: 7 }),
      bodies: { update: { fields: { unitPrice: 8 } } },
    },
    expenses: {
      reads: ['owner'],
      make: (id) => addExpense(farm.id, { id, date: DAY, category: 'water', amount: 50 }),
      bodies: { update: { fields: { amount: 60 } }, reprice: { from: DAY, amount: 70 } },
    },
    tasks: {
      reads: FARM,
      make: task,
      bodies: { update: { fields: { doneAt: 1 } } },
      may: { create: ['supervisor'] },
    },
    assignments: {
      reads: PERSON,
      make: task,
      at: memberId,
      bodies: { update: { fields: { doneAt: 1 } } },
      may: { update: ['worker'] },
    },
    identifications: {
      reads: ['owner'],
      async analyse({ client, account }) {
        const request = dateRequest(farm.id);
        await client.call('identifyDate', request);
        return [account.uid, request.id];
      },
      bodies: {},
    },
    diagnoses: {
      reads: FARM,
      async analyse({ client }) {
        const request = frondRequest(farm.id);
        await client.call('diagnosePalm', request);
        return [farm.id, request.id];
      },
      bodies: {},
    },
    colleagues: { reads: FARM, make: member, at: farm.id },
    members: {
      reads: PERSON,
      make: member,
      existing: memberId,
      bodies: { update: { fields: { baseSalary: 9000 } } },
    },
    payItems: {
      reads: PERSON,
      make: plain('payItems', memberId, {
        kind: 'bonus',
        month: '2026-01',
        amount: 5,
        note: '',
        currency: 'SAR',
        farmIds: [],
      }),
      bodies: { update: { fields: { amount: 9000 } } },
    },
    documents: {
      reads: PERSON,
      make: plain('documents', memberId, { title: 'passport', expiresOn: DAY, photoPath: null }),
      bodies: { update: { fields: { title: 'contract' } } },
    },
    leave: {
      reads: PERSON,
      make: (id) =>
        plain('leave', memberId, {
          type: 'sick',
          from: `${(year += 1)}-01-01`,
          to: `${year}-01-02`,
        })(id),
      bodies: { update: { fields: { type: 'annual' } } },
    },
  };
}
