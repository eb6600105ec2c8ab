import { addDaysTo } from '../../domain/days.js';
import { matchVariety } from '../../domain/varieties.js';

const WORK = {
  fertilising: /fertili[sz]ed|سمد|تسميد|کھاد/i,
  watering: /watered|irrigated|سقي|رويت|پانی دیا/i,
  pruning: /pruned|قلم|تقليم|شاخ تراشی/i,
  pollination: /pollinated|لقح|تلقيح|زیرگی/i,
  pestTreatment: /sprayed|رششت|سپرے/i,
  weevilInspection: /inspected|فحصت|معائنہ/i,
};

const HEALTH = {
  sick: /sick|مريض|بیمار/i,
  watch: /watch|مراقبة|زیر نظر/i,
  dead: /dead|ميت|مردہ/i,
  healthy: /healthy|سليم|صحت مند/i,
};

const WEIGHT = /(\d+(?:\.\d+)?) ?(?:kg|كجم|كغ|كيلو|کلو)/i;
const AGE = /(\d+) (?:years?|سنة|سنوات|سال)/i;
const TASK = /^(?:ask|tell) (?!me)|^اطلب من|سے کہو/i;
const NAMED_VARIETY = /(?:variety|صنف) ([^.,،]+)|(\S+) قسم/i;
const ALL = /\ball\b|كل|جميع|تمام|سب/i;

export const keyMatching = (patterns, text) =>
  Object.keys(patterns).find((key) => patterns[key].test(text));

const varietyIn = (text) => text.split(/[\s.,،]+/).find(matchVariety);

function palmsIn(text) {
  const ranges = [...text.matchAll(/(\d+)(?: ?(?:-|–|to|إلى|سے) ?(\d+))?/g)].map(
    ([, from, to = from]) => ({ from: Number(from), to: Number(to) }),
  );
  if (ranges.length > 0) return { by: 'numbers', ranges };
  const variety = varietyIn(text) ?? NAMED_VARIETY.exec(text)?.slice(1).find(Boolean);
  if (variety) return { by: 'variety', variety };
  return ALL.test(text) ? { by: 'all' } : null;
}

function changeIn(text, palms) {
  const [health, age, variety] = [keyMatching(HEALTH, text), AGE.exec(text), varietyIn(text)];
  if (health) return { field: 'health', value: health };
  if (age) return { field: 'age', value: Number(age[1]) };
  return palms.by === 'numbers' && variety && { field: 'variety', value: variety };
}

/** The proposal that a few set phrases in English, Arabic or Urdu make, or null. */
export function proposeFrom(text, { farm, today }) {
  const palms = palmsIn(text.replace(WEIGHT, '').replace(AGE, ''));
  if (TASK.test(text)) {
    const firstNames = farm.people.first.map((name) => name.split(' ')[0]);
    const assignee = firstNames.find((name) => text.includes(name)) ?? null;
    const due = /tomorrow|غدا|کل تک/i.test(text) ? addDaysTo(today, 1) : null;
    return { kind: 'task', palms, title: text.replace(/^.*? (to|أن|کہ) /, ''), assignee, due };
  }
  if (!palms) return null;

  const date = /yesterday|أمس/i.test(text) ? addDaysTo(today, -1) : null;
  const [weight, type, change] = [
    WEIGHT.exec(text),
    keyMatching(WORK, text),
    changeIn(text, palms),
  ];
  if (weight) {
    const per = /each|لكل|فی درخت/i.test(text) ? 'each' : 'total';
    const grade = /\b[ABC]\b/.exec(text)?.[0] ?? null;
    return { kind: 'harvest', palms, kg: Number(weight[1]), per, grade, date };
  }
  if (type) return { kind: 'work', palms, type, date, note: '' };
  return change ? { kind: 'update', palms, change } : null;
}
