import { addExpense, addSale, setPrice } from '../../domain/changes/booksChanges.js';
import { logHarvest } from '../../domain/changes/harvestChanges.js';
import { addDaysTo, dateOf } from '../../domain/days.js';
import { countPalmSet } from '../../domain/palms/palmSet.js';
import { comingSeason } from '../../domain/production/forecast.js';
import { newId } from './records.js';

// Invented figures. Prices and costs are in riyals, and `rate` turns them into the farm's currency.
const FARMS = {
  north: {
    rate: 1,
    size: 1,
    crops: [
      { name: 'Shishi', numbers: '141-200', on: '08-18', kgEach: 58, price: 9 },
      { name: 'Khalas', numbers: '1-70', on: '09-06', kgEach: 68, price: 12 },
      { name: 'Khalas', numbers: '71-87, 89-140', on: '09-21', kgEach: 63, price: 12 },
    ],
  },
  siwa: {
    rate: 5,
    size: 0.4,
    crops: [
      { name: 'Medjool', numbers: '71-99', on: '09-20', kgEach: 34, price: 30 },
      { name: 'Siwi', numbers: '1-70', on: '10-12', kgEach: 82, price: 7 },
    ],
  },
};

const GRADES = [
  { grade: 'A', share: 0.55, worth: 1, soldAfterDays: 6 },
  { grade: 'B', share: 0.29, worth: 0.65, soldAfterDays: 103 },
  { grade: 'C', share: 0.12, worth: 0.35, soldAfterDays: 50 },
  { grade: 'reject', share: 0.04 },
];

/** Palms bear more and less in turn. The last is the season under way. */
const BEARING = [0.94, 0.83, 1.06, 0.98];

const COSTS = [
  ['01-04', 'fertiliser', 2600, 'Manure'],
  ['02-11', 'repairs', 640, 'Drip lines'],
  ['03-09', 'labour', 1900, 'Pollination'],
  ['04-15', 'fertiliser', 1150, 'Potash'],
  ['05-20', 'pestControl', 980, 'Dust mite spray'],
  ['07-02', 'packing', 1400, 'Bunch bags'],
  ['09-25', 'labour', 3600, 'Picking'],
  ['10-03', 'packing', 2100, 'Cartons'],
  ['10-14', 'transport', 850, ''],
];

function seasonOf(farm, year, bearing) {
  const { id: farmId, crops, rate, priced } = farm;
  function pick({ name, numbers, on, kgEach, price }, { grade, share, worth, soldAfterDays }) {
    const [palms, date] = [farm.numbered(numbers), `${year}-${on}`];
    const kg = Math.round(countPalmSet(palms) * kgEach * bearing * share);
    const harvest = { id: newId(), loggedAt: dateOf(date).getTime() + kg, palms, date, kg, grade };
    const { changes } = logHarvest(farmId, harvest);
    if (!worth) return changes;
    const sale = {
      id: newId(),
      date: addDaysTo(date, soldAfterDays),
      kg,
      note: `${name}, grade ${grade}`,
    };
    return [
      ...changes,
      ...addSale(farmId, { ...sale, unitPrice: Math.round(4 * price * worth * rate) / 4 }),
    ];
  }
  const spend = ([on, category, amount, note]) =>
    addExpense(farmId, {
      id: newId(),
      date: `${year}-${on}`,
      category,
      amount: priced(amount * bearing),
      note,
    });
  return [
    ...crops.flatMap((crop) => GRADES.flatMap((grade) => pick(crop, grade))),
    ...COSTS.flatMap(spend),
  ];
}

function standingCostsOf({ id: farmId, priced }, firstYear) {
  const add = (category, amount, fields) =>
    addExpense(farmId, { id: newId(), category, amount: priced(amount), ...fields });
  const powerId = newId();
  return [
    ...add('energy', 320, { id: powerId, date: `${firstYear}-01-01`, recurring: 'monthly' }),
    ...setPrice(farmId, powerId, { from: `${firstYear + 2}-04-01`, amount: priced(360) }),
    ...add('rent', 1800, { date: `${firstYear}-08-15`, recurring: 'yearly', note: 'Cold store' }),
    ...add('buildings', 9500, { date: `${firstYear}-06-10`, isAsset: true, note: 'Drying shed' }),
    ...add('equipment', 7200, { date: `${firstYear + 2}-02-20`, isAsset: true, note: 'Well pump' }),
  ];
}

/** The first of the three finished seasons. */
export const firstSeason = (today) => comingSeason(today) - 3;

/** Harvests, sales and costs for three finished seasons, and for this year up to today. */
export async function addSeasons(sample) {
  const today = sample.day(0);
  const firstYear = firstSeason(today);
  for (const [name, plan] of Object.entries(FARMS)) {
    const priced = (amount) => 10 * Math.round((amount * plan.rate * plan.size) / 10);
    const farm = { ...sample[name], ...plan, priced };
    const changes = [
      ...BEARING.flatMap((bearing, index) => seasonOf(farm, firstYear + index, bearing)),
      ...standingCostsOf(farm, firstYear),
    ];
    await sample.owner.write(changes.filter(({ fields }) => !fields || fields.date <= today));
  }
}
