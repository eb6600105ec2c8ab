import { SOURCES } from '../sources/saudiArabia.js';

export const SAUDI_ARABIA = [
  {
    months: [1],
    work: 'pruning',
    text: {
      en: 'Prune, trim frond bases and remove spines',
      ar: 'قلّم وكرّب وأزل الأشواك',
      ur: 'شاخ تراشی اور تنے کی صفائی کریں اور کانٹے اتاریں',
    },
  },
  {
    months: [1],
    work: 'manuring',
    text: { en: 'Finish manuring', ar: 'أكمل التسميد العضوي', ur: 'گوبر کی کھاد ڈالنا مکمل کریں' },
  },
  {
    months: [2],
    work: 'pollination',
    source: SOURCES.datesCity,
    url: 'https://sauress.com/alyaum/4235103',
    text: {
      en: 'In Al-Ahsa, early varieties such as Ghur, Majnaz and Tayyar are pollinated from the star Sa‘d al-Dhabih',
      ar: 'في الأحساء تُلقَّح الأصناف المبكرة كالغر والمجناز والطيار من سعد الذابح',
      ur: 'الاحساء میں غر، مجناز اور طیار جیسی اگیتی اقسام کی زیرگی سعد ذابح سے ہوتی ہے',
    },
  },
  {
    months: [2],
    work: 'pollination',
    source: SOURCES.hawalah,
    url: 'http://hawalahtoday.net/new/s/2417/فصل-الشتاء-،-نوء-العقارب-،-سعد-الذابح',
    text: {
      en: 'Spathes appear, and pollination starts, from 10 February',
      ar: 'يظهر الطلع ويبدأ التلقيح من 10 فبراير',
      ur: 'سیپیاں نکلتی ہیں اور زیرگی 10 فروری سے شروع ہوتی ہے',
    },
  },
  {
    months: [2],
    work: 'pollenCollection',
    text: {
      en: 'Collect pollen, and give the first nitrogen feed',
      ar: 'اجمع اللقاح وأضف الدفعة الأولى من النيتروجين',
      ur: 'زردانہ جمع کریں اور نائٹروجن کی پہلی خوراک دیں',
    },
  },
  {
    months: [3],
    work: 'pollination',
    source: SOURCES.datesCity,
    url: 'https://sauress.com/alyaum/4235103',
    text: {
      en: 'Pollination in Al-Ahsa goes on until the end of March',
      ar: 'يستمر التلقيح في الأحساء حتى نهاية مارس',
      ur: 'الاحساء میں زیرگی مارچ کے آخر تک جاری رہتی ہے',
    },
  },
  {
    months: [3],
    work: 'pollination',
    source: SOURCES.engineer,
    url: 'https://arabigulf.com/saudia/مهندس-زراعي-التوقعات-تشير-إلى-موسم-وفي/?amp=1',
    text: {
      en: 'Pollination is at its height around 20 March',
      ar: 'يبلغ التلقيح ذروته نحو 20 مارس',
      ur: 'زیرگی 20 مارچ کے قریب عروج پر ہوتی ہے',
    },
  },
  {
    months: [3],
    work: 'weevilInspection',
    text: {
      en: 'Watch for dubas bug and red palm weevil',
      ar: 'راقب الدوباس والسوسة الحمراء',
      ur: 'ڈوباس اور سرخ سونڈی پر نظر رکھیں',
    },
  },
  {
    months: [4],
    work: 'thinning',
    source: SOURCES.easternBranch,
    url: 'https://alqhat.com/beta/archives/118375',
    text: {
      en: 'Thin the fruit, for better dates and a steadier crop from year to year',
      ar: 'خفّ الثمار لتحسين الجودة وتقليل المعاومة',
      ur: 'بہتر معیار اور ہر سال یکساں فصل کے لیے چھدرائی کریں',
    },
  },
  {
    months: [3, 4, 5, 6, 7, 8, 9, 10],
    work: 'planting',
    source: SOURCES.calendar2016,
    url: 'http://tunisiatoday.com/183/وزارة-الزراعة-تصدر-تقويم-زراعة-أشجار-الفاكهة-لعام-2016',
    text: {
      en: 'Offshoots can be planted from March to October',
      ar: 'تُغرس الفسائل من مارس إلى أكتوبر',
      ur: 'زیر بچے مارچ سے اکتوبر تک لگائے جا سکتے ہیں',
    },
  },
  {
    months: [4],
    work: 'pollination',
    text: {
      en: 'Finish pollinating, and watch for lesser date moth',
      ar: 'أكمل التلقيح وراقب الحميرة',
      ur: 'زیرگی مکمل کریں اور کھجور کے چھوٹے پروانے پر نظر رکھیں',
    },
  },
  {
    months: [5],
    work: 'rutabPicking',
    source: SOURCES.ministry,
    onlyIn: 2025,
    url: 'https://www.aldeereh.com/112012.html',
    text: {
      en: 'Rutab in Al-Ahsa: Tayyar from 20 to 30 May, Majnaz from 25 to 30 May',
      ar: 'رطب الأحساء: الطيار من 20 إلى 30 مايو، والمجناز من 25 إلى 30 مايو',
      ur: 'الاحساء میں تازہ کھجور: طیار 20 سے 30 مئی، مجناز 25 سے 30 مئی',
    },
  },
  {
    months: [5],
    work: 'bunchTying',
    text: {
      en: 'Lower and tie bunches, and watch for dust mite',
      ar: 'قوّس العذوق واربطها وراقب حلم الغبار',
      ur: 'گچھے جھکا کر باندھیں اور گرد والی جوؤں پر نظر رکھیں',
    },
  },
  {
    months: [6],
    work: 'rutabPicking',
    source: SOURCES.ministry,
    onlyIn: 2025,
    url: 'https://www.aldeereh.com/112012.html',
    text: {
      en: 'Rutab in Al-Ahsa: Ghur from 1 to 10 June, Khunaizi from 15 to 20, Shishi from 25 to 30',
      ar: 'رطب الأحساء: الغر من 1 إلى 10 يونيو، والخنيزي من 15 إلى 20، والشيشي من 25 إلى 30',
      ur: 'الاحساء میں تازہ کھجور: غر 1 سے 10 جون، خنیزی 15 سے 20، شیشی 25 سے 30',
    },
  },
  {
    months: [6, 7],
    work: 'rutabPicking',
    source: SOURCES.directory,
    url: 'https://ksa.directory/harvesting-of-date-palms-begins-in-the-first-quarter-of-june-every-year/1500/n',
    text: {
      en: 'Madinah picks rutab from early June to the end of July',
      ar: 'يُخرف رطب المدينة من أوائل يونيو إلى نهاية يوليو',
      ur: 'مدینہ میں تازہ کھجور جون کے شروع سے جولائی کے آخر تک چنی جاتی ہے',
    },
  },
  {
    months: [6],
    work: 'bagging',
    text: {
      en: 'Bag the bunches, and water at the summer rate',
      ar: 'كمّم العذوق واسقِ بمعدل الصيف',
      ur: 'گچھوں پر تھیلے چڑھائیں اور گرمیوں کے حساب سے پانی دیں',
    },
  },
  {
    months: [7],
    work: 'rutabPicking',
    source: SOURCES.ministry,
    onlyIn: 2025,
    url: 'https://www.aldeereh.com/112012.html',
    text: {
      en: 'Rutab in Al-Ahsa: Khalas from 10 to 20 July, late varieties until mid-August',
      ar: 'رطب الأحساء: الخلاص من 10 إلى 20 يوليو، والأصناف المتأخرة حتى منتصف أغسطس',
      ur: 'الاحساء میں تازہ کھجور: خلاص 10 سے 20 جولائی، پچھیتی اقسام وسط اگست تک',
    },
  },
  {
    months: [7],
    work: 'packing',
    source: SOURCES.ministry,
    onlyIn: 2024,
    url: 'https://saudi-feed.com/وزارة-البيئة-تنظيف-محيط-النخيل-من-أهم-العمليات-الوقائية-عند-جمع-المحصول-238856.html',
    text: {
      en: 'Growers were told to clear around each palm, and sort the fruit on mats or plastic sheets',
      ar: 'نُصح المزارعون بتنظيف محيط النخلة وفرز الثمار على حصر أو مفارش بلاستيكية',
      ur: 'درخت کے گرد صفائی اور چٹائی یا پلاسٹک پر پھل چھانٹنے کی ہدایت دی گئی',
    },
  },
  {
    months: [7],
    work: 'bunchTying',
    text: { en: 'Prop heavy bunches', ar: 'اسند العذوق الثقيلة', ur: 'بھاری گچھوں کو سہارا دیں' },
  },
  {
    months: [8],
    work: 'harvest',
    source: SOURCES.ministry,
    onlyIn: 2025,
    url: 'https://www.aldeereh.com/112012.html',
    text: {
      en: 'Tamr in Al-Ahsa: from mid-August, with Shishi from 15 to 25 August',
      ar: 'تمر الأحساء: من منتصف أغسطس، والشيشي من 15 إلى 25 أغسطس',
      ur: 'الاحساء میں پکی کھجور: وسط اگست سے، شیشی 15 سے 25 اگست',
    },
  },
  {
    months: [8],
    work: 'harvest',
    source: SOURCES.directory,
    url: 'https://ksa.directory/harvesting-of-date-palms-begins-in-the-first-quarter-of-june-every-year/1500/n',
    text: {
      en: 'Madinah harvests tamr until the end of August',
      ar: 'يستمر صرام تمر المدينة حتى نهاية أغسطس',
      ur: 'مدینہ میں پکی کھجور کی کٹائی اگست کے آخر تک ہوتی ہے',
    },
  },
  {
    months: [8],
    work: 'watering',
    text: { en: 'Ease off water', ar: 'خفّف الري', ur: 'پانی کم کریں' },
  },
  {
    months: [9],
    work: 'harvest',
    source: SOURCES.ministry,
    onlyIn: 2025,
    url: 'https://www.aldeereh.com/112012.html',
    text: {
      en: 'Tamr in Al-Ahsa: Khalas from 15 to 25 September',
      ar: 'تمر الأحساء: الخلاص من 15 إلى 25 سبتمبر',
      ur: 'الاحساء میں پکی کھجور: خلاص 15 سے 25 ستمبر',
    },
  },
  {
    months: [9],
    work: 'packing',
    text: {
      en: 'Sort and store the dates',
      ar: 'افرز التمر وخزّنه',
      ur: 'کھجوریں چھانٹ کر ذخیرہ کریں',
    },
  },
  {
    months: [10],
    work: 'harvest',
    source: SOURCES.ministry,
    onlyIn: 2025,
    url: 'https://www.aldeereh.com/112012.html',
    text: {
      en: 'Tamr in Al-Ahsa: Ruzeiz from 1 to 15 October',
      ar: 'تمر الأحساء: الرزيز من 1 إلى 15 أكتوبر',
      ur: 'الاحساء میں پکی کھجور: رزیز 1 سے 15 اکتوبر',
    },
  },
  {
    months: [10],
    work: 'pruning',
    text: {
      en: 'Cut old fruit stalks, and clean the grove',
      ar: 'اقطع العراجين القديمة ونظّف البستان',
      ur: 'گچھوں کی پرانی ڈنڈیاں کاٹیں اور باغ صاف کریں',
    },
  },
  {
    months: [11],
    work: 'manuring',
    source: SOURCES.ministry,
    url: 'https://garbnews.net/news/s/44292',
    text: {
      en: 'For all crops, from 29 October to 23 November: water less often, manure trees, and treat dubas bug if seen',
      ar: 'لكل المحاصيل، من 29 أكتوبر إلى 23 نوفمبر: باعد بين الريّات وسمّد الأشجار عضويًا وكافح الدوباس إن ظهر',
      ur: 'تمام فصلوں کے لیے 29 اکتوبر سے 23 نومبر: پانی کا وقفہ بڑھائیں، گوبر کی کھاد دیں اور ڈوباس نظر آئے تو علاج کریں',
    },
  },
  {
    months: [11],
    work: 'weevilInspection',
    text: {
      en: 'Inspect for red palm weevil',
      ar: 'افحص النخيل بحثًا عن السوسة الحمراء',
      ur: 'سرخ سونڈی کا معائنہ کریں',
    },
  },
  {
    months: [12],
    work: 'watering',
    source: SOURCES.unnamedExtension,
    url: 'https://www.aldeereh.com/116910.html',
    text: {
      en: 'Water less, clean the basins, and heap earth around each trunk',
      ar: 'قلّل الري ونظّف الأحواض وكوّم التراب حول الجذوع',
      ur: 'پانی کم دیں، تھالے صاف کریں اور تنوں کے گرد مٹی چڑھائیں',
    },
  },
  {
    months: [12],
    work: 'manuring',
    source: SOURCES.unnamedExtension,
    url: 'https://www.aldeereh.com/116910.html',
    text: {
      en: 'Give rotted, weed-free manure to suit each palm’s age',
      ar: 'أضف سمادًا عضويًا متحللًا خاليًا من الحشائش بحسب عمر النخلة',
      ur: 'درخت کی عمر کے مطابق گلی سڑی، جڑی بوٹیوں سے پاک کھاد دیں',
    },
  },
  {
    months: [12],
    work: 'planting',
    text: {
      en: 'Protect offshoots from frost',
      ar: 'احمِ الفسائل من الصقيع',
      ur: 'زیر بچوں کو کورے سے بچائیں',
    },
  },
  {
    months: [],
    work: 'pruning',
    source: SOURCES.calendar2016,
    url: 'http://tunisiatoday.com/183/وزارة-الزراعة-تصدر-تقويم-زراعة-أشجار-الفاكهة-لعام-2016',
    text: {
      en: 'Prune after the harvest, and when arranging the bunches',
      ar: 'قلّم بعد الصرام وعند تعديل العذوق',
      ur: 'کٹائی کے بعد اور گچھے سنوارتے وقت شاخ تراشی کریں',
    },
  },
  {
    months: [],
    work: 'watering',
    source: SOURCES.ministry,
    url: 'https://khaleejnewsgate.com/news78477.html',
    text: {
      en: 'In a heat warning, water more, at dawn or in the evening, and bag bunches against birds',
      ar: 'عند التحذير من الحر زد الري فجرًا أو مساءً، وكمّم العذوق لحمايتها من الطيور',
      ur: 'شدید گرمی میں فجر یا شام کو زیادہ پانی دیں اور پرندوں سے بچاؤ کے لیے گچھوں پر تھیلے چڑھائیں',
    },
  },
  {
    months: [],
    work: 'pestTreatment',
    source: SOURCES.extension,
    url: 'https://jehat.net/?act=artc&id=128728',
    text: {
      en: 'Treat scale insects before the spathes emerge, or after pollination',
      ar: 'كافح الحشرات القشرية قبل خروج الطلع أو بعد انتهاء التلقيح',
      ur: 'چھلکا کیڑے کا علاج سیپیاں نکلنے سے پہلے یا زیرگی کے بعد کریں',
    },
  },
];
