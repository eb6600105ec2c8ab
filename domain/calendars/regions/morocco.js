import { FAO } from '../sources/fao.js';
import { SOURCES } from '../sources/morocco.js';

export const MOROCCO = [
  {
    months: [1],
    work: 'manuring',
    text: {
      en: 'Give manure, and clean the clumps',
      ar: 'أضف السماد العضوي ونظّف أعشاش النخيل',
      ur: 'گوبر کی کھاد دیں اور جھنڈ صاف کریں',
    },
  },
  {
    months: [1],
    work: 'pollination',
    source: SOURCES.figuigStudy,
    url: 'https://agromaroc.com/index.php/Actes_IAVH2/article/view/1217',
    text: {
      en: 'Assiane palms in Figuig can flower this early, and set badly in the cold',
      ar: 'قد يزهر صنف أصيان في فجيج مبكرًا فيضعف عقده في البرد',
      ur: 'فجیج میں اصیان پر اتنی جلدی پھول آ سکتے ہیں اور سردی میں پھل کم لگتا ہے',
    },
  },
  {
    months: [2],
    work: 'spineRemoval',
    text: {
      en: 'Remove spines, and collect pollen',
      ar: 'أزل الأشواك واجمع اللقاح',
      ur: 'کانٹے اتاریں اور زردانہ جمع کریں',
    },
  },
  {
    months: [3],
    work: 'pollination',
    text: {
      en: 'Pollinate, and plant offshoots',
      ar: 'لقّح واغرس الفسائل',
      ur: 'زیرگی کریں اور زیر بچے لگائیں',
    },
  },
  {
    months: [2, 3],
    work: 'pollination',
    source: FAO,
    url: 'http://www.fao.org/docrep/006/y4360e/y4360e0f.htm',
    text: { en: 'Palms are in flower', ar: 'يزهر النخيل', ur: 'درختوں پر پھول آتے ہیں' },
  },
  {
    months: [4],
    work: 'fertilising',
    text: {
      en: 'Finish pollinating, and feed the palms',
      ar: 'أكمل التلقيح وسمّد النخيل',
      ur: 'زیرگی مکمل کریں اور کھاد دیں',
    },
  },
  {
    months: [4],
    work: 'pollination',
    source: SOURCES.federation,
    url: 'https://fr.le360.ma/economie/dattes-les-agriculteurs-de-draa-tafilalet-sattendent-a-une-hausse-de-la-production_XUO372CIKJDOLICM4TBWJVZRKM/',
    text: {
      en: 'In 2023, flowering ended in late April',
      ar: 'في 2023 انتهى الإزهار في أواخر أبريل',
      ur: 'سال 2023 میں پھول اپریل کے آخر میں ختم ہوئے',
    },
  },
  {
    months: [5, 6, 7, 8, 9],
    work: 'weeding',
    source: SOURCES.oasisAgency,
    url: 'https://maghress.com/fr/barlamanefr/354048',
    text: {
      en: 'Campaigns against oasis fires run from May to September every year',
      ar: 'تُنظَّم حملات الوقاية من حرائق الواحات من مايو إلى سبتمبر كل عام',
      ur: 'نخلستانوں میں آگ سے بچاؤ کی مہم ہر سال مئی سے ستمبر تک چلتی ہے',
    },
  },
  {
    months: [5],
    work: 'thinning',
    text: {
      en: 'Limit the number of bunches, and thin Medjool',
      ar: 'قلّل عدد العراجين وخفّ ثمار المجهول',
      ur: 'گچھوں کی تعداد محدود رکھیں اور مجہول کی چھدرائی کریں',
    },
  },
  {
    months: [6],
    work: 'bunchTying',
    text: {
      en: 'Lower and tie bunches, and watch for dust mite (boufaroua)',
      ar: 'قوّس العراجين واربطها وراقب حلم الغبار (بوفروة)',
      ur: 'گچھے جھکا کر باندھیں اور گرد والی جوؤں (بوفروہ) پر نظر رکھیں',
    },
  },
  {
    months: [7],
    work: 'watering',
    text: {
      en: 'Watering is at its peak',
      ar: 'يبلغ الري ذروته',
      ur: 'پانی کی ضرورت عروج پر ہوتی ہے',
    },
  },
  {
    months: [8],
    work: 'bagging',
    text: {
      en: 'Cover the bunches, and pick early varieties',
      ar: 'غطِّ العراجين واجنِ الأصناف المبكرة',
      ur: 'گچھے ڈھانپیں اور اگیتی اقسام چنیں',
    },
  },
  {
    months: [9],
    work: 'harvest',
    text: {
      en: 'Harvest Boufeggous, and start on Medjool',
      ar: 'اجنِ بوفقوس وابدأ جني المجهول',
      ur: 'بوفقوس کی کٹائی کریں اور مجہول کی شروع کریں',
    },
  },
  {
    months: [9],
    work: 'harvest',
    source: FAO,
    url: 'http://www.fao.org/docrep/006/y4360e/y4360e0f.htm',
    text: {
      en: 'Dates ripen and are harvested',
      ar: 'تنضج التمور وتُجنى',
      ur: 'کھجوریں پکتی ہیں اور کٹائی ہوتی ہے',
    },
  },
  {
    months: [9],
    work: 'harvest',
    source: SOURCES.erfoudGrowers,
    url: 'https://fr.africanews.com/2025/09/15/maroc-la-saison-de-la-recolte-des-dattes-commence-dans-le-tafilalet/',
    text: {
      en: 'In 2025, Erfoud was picking by mid-September',
      ar: 'في 2025 بدأ الجني في أرفود بحلول منتصف سبتمبر',
      ur: 'سال 2025 میں ارفود میں وسط ستمبر تک چنائی شروع تھی',
    },
  },
  {
    months: [10],
    work: 'harvest',
    source: SOURCES.tafilaletOffice,
    url: 'https://maghress.com/fr/aujourdhui/70781',
    text: {
      en: 'The Tafilalet harvest usually starts around mid-October',
      ar: 'يبدأ الجني في تافيلالت عادة نحو منتصف أكتوبر',
      ur: 'تافیلالت میں کٹائی عموماً وسط اکتوبر میں شروع ہوتی ہے',
    },
  },
  {
    months: [10],
    work: 'packing',
    text: {
      en: 'Bring in the main harvest, then sort and chill it',
      ar: 'اجنِ المحصول الرئيسي ثم افرزه وبرّده',
      ur: 'بڑی کٹائی کریں، پھر چھانٹ کر ٹھنڈا رکھیں',
    },
  },
  {
    months: [10],
    work: 'harvest',
    source: SOURCES.figuigGrower,
    url: 'https://fr.le360.ma/economie/a-figuig-la-recolte-des-dattes-sannonce-prometteuse_FQ57SW3COVGHZAHUJDCI5CCKNQ/',
    text: {
      en: 'Figuig picks Boufeggous, then Assiane, then Aziza',
      ar: 'في فجيج يُجنى بوفقوس ثم أصيان ثم عزيزة',
      ur: 'فجیج میں پہلے بوفقوس، پھر اصیان اور پھر عزیزہ چنی جاتی ہے',
    },
  },
  {
    months: [11],
    work: 'pruning',
    text: {
      en: 'Pick late varieties, and cut dry fronds and stalks',
      ar: 'اجنِ الأصناف المتأخرة واقطع السعف والعراجين اليابسة',
      ur: 'پچھیتی اقسام چنیں اور سوکھی شاخیں اور ڈنڈیاں کاٹیں',
    },
  },
  {
    months: [12],
    work: 'manuring',
    text: {
      en: 'Work the soil, give manure, and water less',
      ar: 'اخدم التربة وأضف السماد العضوي وقلّل الري',
      ur: 'زمین کی گوڈی کریں، گوبر کی کھاد دیں اور پانی کم کریں',
    },
  },
  {
    months: [11, 12, 1, 2],
    work: 'watering',
    source: SOURCES.trial,
    url: 'https://www.cahiersagricultures.fr/fr/articles/cagri/full_html/2017/05/cagri160191/cagri160191.html',
    text: {
      en: 'A Tafilalet trial gave 60% of the full water need from November to February',
      ar: 'أعطت تجربة في تافيلالت 60 بالمئة من الاحتياج المائي من نوفمبر إلى فبراير',
      ur: 'تافیلالت کے تجربے میں نومبر سے فروری تک ضرورت کا 60 فیصد پانی دیا گیا',
    },
  },
  {
    months: [3, 4, 5, 6],
    work: 'watering',
    source: SOURCES.trial,
    url: 'https://www.cahiersagricultures.fr/fr/articles/cagri/full_html/2017/05/cagri160191/cagri160191.html',
    text: {
      en: 'A Tafilalet trial gave the full water need from March to June',
      ar: 'أعطت تجربة في تافيلالت كامل الاحتياج المائي من مارس إلى يونيو',
      ur: 'تافیلالت کے تجربے میں مارچ سے جون تک ضرورت کا پورا پانی دیا گیا',
    },
  },
  {
    months: [7, 8, 9, 10],
    work: 'watering',
    source: SOURCES.trial,
    url: 'https://www.cahiersagricultures.fr/fr/articles/cagri/full_html/2017/05/cagri160191/cagri160191.html',
    text: {
      en: 'A Tafilalet trial gave 80% of the full water need from July to October',
      ar: 'أعطت تجربة في تافيلالت 80 بالمئة من الاحتياج المائي من يوليو إلى أكتوبر',
      ur: 'تافیلالت کے تجربے میں جولائی سے اکتوبر تک ضرورت کا 80 فیصد پانی دیا گیا',
    },
  },
  {
    months: [],
    work: 'pollination',
    source: SOURCES.inra,
    url: 'https://123dok.net/article/méthodes-pollinisation-transplantation-palmiers-objectif.qo541gv5',
    text: {
      en: 'Put 2 or 3 male strands in each female cluster, and more than 5 for Medjool. Keep 2 to 4 males for every 100 females',
      ar: 'ضع شمراخين أو 3 من الذكر في كل طلعة أنثى، وأكثر من 5 للمجهول. أبقِ من 2 إلى 4 فحول لكل 100 نخلة',
      ur: 'ہر مادہ گچھے میں 2 یا 3 نر لڑیاں رکھیں، مجہول میں 5 سے زیادہ۔ ہر 100 مادہ کے لیے 2 سے 4 نر درخت رکھیں',
    },
  },
  {
    months: [],
    work: 'watering',
    source: SOURCES.inra,
    url: 'https://123dok.net/article/méthodes-irrigation-transplantation-palmiers-objectif.qo541gv5',
    text: {
      en: 'Where there is bayoud, do not water several palms in one shared strip',
      ar: 'حيث يوجد البيوض لا تسقِ عدة نخلات في حوض مشترك',
      ur: 'جہاں بیوض کی بیماری ہو وہاں کئی درختوں کو ایک کیاری میں پانی نہ دیں',
    },
  },
  {
    months: [],
    work: 'manuring',
    source: SOURCES.inra,
    url: 'https://123dok.net/article/fertilisation-en-cas-d-irrigation-gravitaire.qo541gv5',
    text: {
      en: 'Hoe in 5 to 240 kg of manure for each palm, by age, within 1 to 2 m of the trunk',
      ar: 'اخلط بالتربة من 5 إلى 240 كجم من السماد العضوي للنخلة بحسب عمرها، في حدود متر إلى مترين من الجذع',
      ur: 'عمر کے مطابق فی درخت 5 سے 240 کلو گوبر کی کھاد تنے سے 1 سے 2 میٹر کے اندر گوڈی کر کے ملائیں',
    },
  },
  {
    months: [],
    work: 'planting',
    source: SOURCES.guide,
    url: 'https://www.yumpu.com/ar/document/view/62897444/brochure-palmier-dattier',
    text: {
      en: 'Plant 7 to 10 m apart, and give a hectare 15,000 to 20,000 m³ of water a year',
      ar: 'اغرس على مسافة 7 إلى 10 أمتار، وأعطِ الهكتار من 15,000 إلى 20,000 متر مكعب من الماء سنويًا',
      ur: 'درخت 7 سے 10 میٹر کے فاصلے پر لگائیں اور فی ہیکٹر سالانہ 15,000 سے 20,000 مکعب میٹر پانی دیں',
    },
  },
  {
    months: [],
    work: 'weeding',
    source: SOURCES.oasisAgency,
    url: 'https://maghress.com/fr/barlamanefr/354048',
    text: {
      en: 'A governor’s order bans burning palm waste inside the oases of Errachidia province',
      ar: 'يمنع قرار عاملي حرق مخلفات النخيل داخل واحات إقليم الرشيدية',
      ur: 'گورنر کے حکم سے صوبہ الرشیدیہ کے نخلستانوں میں کھجور کا کچرا جلانا منع ہے',
    },
  },
];
