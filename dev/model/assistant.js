import { readFileSync } from 'node:fs';
import { toPlainText } from '../../domain/text.js';
import { inProject } from '../stack/paths.js';
import { keyMatching, proposeFrom } from './proposeFrom.js';

const QUESTION = /[?؟]$|^(open|show|افتح)|کھولو/i;

const TOPICS = {
  Water: /water|ماء|الري|پانی/i,
  Tasks: /task|مهام|مهمة|باقی/i,
  Production: /harvest|produc|إنتاج|حصاد|پیداوار/i,
  Calendar: /season|calendar|موسم|تقويم/i,
  WorkLog: /work|عمل|کام/i,
  Finance: /financ|profit|مالية|ربح|منافع/i,
  FarmMap: /map|خريطة|نقشہ/i,
  PalmList: /palm|نخل|نخيل|درخت/i,
};

const workName = (type, language) =>
  JSON.parse(readFileSync(inProject('src/i18n', language, 'work.json'))).types[type] ?? type;

/** Each reads its figures from the request, and gives a sentence in English, Arabic and Urdu. */
const ANSWERS = {
  Water({ farm }) {
    const litres = farm.water.farmLitresToday.toLocaleString('en');
    return [
      `The farm needs about ${litres} litres today.`,
      `تحتاج المزرعة اليوم إلى نحو ${litres} لتر.`,
      `فارم کو آج تقریباً ${litres} لیٹر پانی چاہیے۔`,
    ];
  },
  Tasks: ({ farm: { openTasks: open, overdueTasks: late } }) => [
    `Open tasks: ${open.total}. Overdue: ${late.total}.`,
    `المهام المفتوحة: ${open.total}. المتأخرة: ${late.total}.`,
    `باقی کام: ${open.total}۔ تاخیر والے: ${late.total}۔`,
  ],
  Production({ farm, today }) {
    const [{ year, kg } = { year: today.slice(0, 4), kg: 0 }] = farm.seasons.first;
    return [
      `Harvested in ${year}: ${kg} kg.`,
      `إنتاج ${year}: ${kg} كجم.`,
      `${year} کی پیداوار: ${kg} کلو۔`,
    ];
  },
  Calendar({ calendars: { traditional, regional } }) {
    const [{ name, jobs }] = traditional;
    const list = [...jobs, ...(regional?.[0].official ?? [])].map((job) => `\n• ${job}`).join('');
    return [`It is ${name}.${list}`, `نحن في ${name}.${list}`, `آج کل ${name} ہے۔${list}`];
  },
  WorkLog({ farm }, language) {
    const name = workName(farm.latestWork.first[0]?.type ?? '—', language);
    return [`Latest work: ${name}`, `آخر عمل: ${name}`, `آخری کام: ${name}`];
  },
  PalmList: ({ farm: { palmCount, health } }) => [
    `Palms: ${palmCount}. Sick: ${health.sick.count}. To watch: ${health.watch.count}.`,
    `النخيل: ${palmCount}. المريضة: ${health.sick.count}. تحت المراقبة: ${health.watch.count}.`,
    `درخت: ${palmCount}۔ بیمار: ${health.sick.count}۔ زیر نظر: ${health.watch.count}۔`,
  ],
};

const HEARD = ['This is what I understood.', 'هذا ما فهمته.', 'میں نے یہ سمجھا ہے۔'];
const LOOK_THERE = ['You will find it here.', 'تجده هنا.', 'یہ یہاں ملے گا۔'];
const LOST = [
  'I am a stand-in, and know only a few phrases. Try a suggested question.',
  'أنا بديل تجريبي لا أعرف إلا عبارات قليلة. جرّب سؤالًا مقترحًا.',
  'میں آزمائشی متبادل ہوں اور چند ہی جملے جانتا ہوں۔ کوئی تجویز کردہ سوال پوچھیں۔',
];

export function assistant({ messages, response_format: format }) {
  const told = JSON.parse(messages.at(-1).content);
  const said = toPlainText(told.question).replace(/[\u064b-\u0652]/g, '');
  const tongue = ['English', 'Arabic', 'Urdu'].findIndex((name) =>
    messages[0].content.includes(name),
  );

  const proposal = QUESTION.test(said) ? null : proposeFrom(said, told);
  if (proposal) return { text: HEARD[tongue], proposal, screen: null };

  const screen = keyMatching(TOPICS, said);
  const isOffered = JSON.stringify(format.json_schema.schema.properties.screen).includes(screen);
  if (!isOffered) return { text: LOST[tongue], proposal, screen: null };
  const texts = ANSWERS[screen]?.(told, ['en', 'ar', 'ur'][tongue]) ?? LOOK_THERE;
  return { text: texts[tongue], proposal, screen };
}
