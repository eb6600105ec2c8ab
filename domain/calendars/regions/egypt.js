import { SOURCES } from '../sources/egypt.js';

export const EGYPT = [
  {
    months: [12, 1],
    work: 'pruning',
    source: SOURCES.newValley,
    url: 'https://elwatannews.com/news/details/3678715',
    text: {
      en: 'In the New Valley, prune from mid-December to the start of February, while the cold slows red palm weevil',
      ar: 'في الوادي الجديد قلّم من منتصف ديسمبر إلى أول فبراير، حين يحدّ البرد من نشاط السوسة الحمراء',
      ur: 'وادی الجدید میں وسط دسمبر سے فروری کے آغاز تک شاخ تراشی کریں، جب سردی سے سرخ سونڈی سست ہوتی ہے',
    },
  },
  {
    months: [1],
    work: 'manuring',
    text: {
      en: 'Finish the winter manuring',
      ar: 'أكمل التسميد العضوي الشتوي',
      ur: 'سردیوں کی گوبر کی کھاد مکمل کریں',
    },
  },
  {
    months: [2],
    work: 'pollenCollection',
    source: SOURCES.horticulture,
    url: 'https://www.masress.com/albawabh/2953777',
    text: {
      en: 'In the south, cut ripe male spathes, dry their strands in still shade, and store them',
      ar: 'في الجنوب اقطع الطلع المذكر الناضج وجفّف شماريخه في الظل بعيدًا عن تيارات الهواء وخزّنها',
      ur: 'جنوب میں پکی نر سیپیاں کاٹیں، لڑیاں ہوا سے بچا کر سائے میں سکھائیں اور محفوظ کریں',
    },
  },
  {
    months: [2],
    work: 'watering',
    source: SOURCES.horticulture,
    url: 'https://www.masress.com/albawabh/2953777',
    text: {
      en: 'Keep watering as growth resumes, clean small offshoots, and treat for weevil',
      ar: 'واظب على الري مع عودة النمو ونظّف الفسائل الصغيرة وكافح السوسة',
      ur: 'بڑھوتری شروع ہونے پر پانی جاری رکھیں، چھوٹے زیر بچے صاف کریں اور سونڈی کا علاج کریں',
    },
  },
  {
    months: [2, 3],
    work: 'pollination',
    source: SOURCES.climateCentre,
    url: 'https://masralyoum.net/Policy/8675000/مركز-المناخ-من-15-فبراير-حتى-15-مارس-أهم-فترة-لكافة-المحاصيل',
    text: {
      en: 'Fruit trees, palms among them, flower and set from 15 February to 15 March',
      ar: 'تزهر أشجار الفاكهة ومنها النخيل وتعقد من 15 فبراير إلى 15 مارس',
      ur: 'کھجور سمیت پھل دار درختوں پر 15 فروری سے 15 مارچ تک پھول اور پھل لگتے ہیں',
    },
  },
  {
    months: [2],
    work: 'spineRemoval',
    text: {
      en: 'Remove spines. Pollination starts in the south',
      ar: 'أزل الأشواك. يبدأ التلقيح في الجنوب',
      ur: 'کانٹے اتاریں۔ جنوب میں زیرگی شروع ہوتی ہے',
    },
  },
  {
    months: [3],
    work: 'pollination',
    source: SOURCES.laboratory,
    onlyIn: 2025,
    url: 'https://www.daily8.com/hashtag/عزالدينجاداللهالعباسي،',
    text: {
      en: 'Growers were told to pollinate early or late in the day, and to repeat it for Barhi',
      ar: 'نُصح المزارعون بالتلقيح في الصباح الباكر أو آخر النهار وتكراره للبرحي',
      ur: 'صبح سویرے یا سہ پہر کو زیرگی کرنے اور برحی پر دہرانے کی ہدایت دی گئی',
    },
  },
  {
    months: [3],
    work: 'fertilising',
    source: SOURCES.laboratory,
    onlyIn: 2025,
    url: 'https://www.daily8.com/hashtag/عزالدينجاداللهالعباسي،',
    text: {
      en: 'Growers were told to feed zinc, calcium and boron, and to disinfect and wrap new offshoots',
      ar: 'نُصح المزارعون بإضافة الزنك والكالسيوم والبورون وتطهير الفسائل الجديدة ولفّها',
      ur: 'زنک، کیلشیم اور بوران دینے اور نئے زیر بچے جراثیم سے پاک کر کے لپیٹنے کی ہدایت دی گئی',
    },
  },
  {
    months: [3],
    work: 'planting',
    text: {
      en: 'Plant offshoots, and give the first nitrogen feed',
      ar: 'اغرس الفسائل وأضف الدفعة الأولى من النيتروجين',
      ur: 'زیر بچے لگائیں اور نائٹروجن کی پہلی خوراک دیں',
    },
  },
  {
    months: [4],
    work: 'offshootSeparation',
    source: SOURCES.ministry,
    url: 'https://www.masress.com/shorouk/1000578',
    text: {
      en: 'Separate offshoots. Treat each cut with an approved pesticide, and seal it',
      ar: 'افصل الفسائل وعامل موضع الفصل بمبيد معتمد ثم غطِّه',
      ur: 'زیر بچے علیحدہ کریں۔ زخم پر منظور شدہ دوا لگا کر بند کریں',
    },
  },
  {
    months: [4],
    work: 'thinning',
    text: {
      en: 'Thin the strands. Pollination ends in the Delta',
      ar: 'خفّ الشماريخ. ينتهي التلقيح في الدلتا',
      ur: 'لڑیوں کی چھدرائی کریں۔ ڈیلٹا میں زیرگی ختم ہوتی ہے',
    },
  },
  {
    months: [5],
    work: 'thinning',
    text: {
      en: 'Thin and lower the bunches',
      ar: 'خفّ العذوق وقوّسها',
      ur: 'گچھوں کی چھدرائی کریں اور انہیں جھکائیں',
    },
  },
  {
    months: [5],
    work: 'fertilising',
    text: {
      en: 'Give the second feed',
      ar: 'أضف الدفعة الثانية من السماد',
      ur: 'کھاد کی دوسری خوراک دیں',
    },
  },
  {
    months: [6],
    work: 'weevilInspection',
    source: SOURCES.ismailia,
    onlyIn: 2025,
    url: 'https://www.arabkhabar.com/a/4764227',
    text: {
      en: 'A field day showed how to inject palms attacked by red palm weevil',
      ar: 'أُقيم يوم حقلي عن حقن النخيل المصاب بالسوسة الحمراء',
      ur: 'سرخ سونڈی سے متاثرہ درختوں کو ٹیکہ لگانے کا عملی مظاہرہ ہوا',
    },
  },
  {
    months: [6],
    work: 'bunchTying',
    text: {
      en: 'Finish tying bunches, and water fully',
      ar: 'أكمل ربط العذوق واسقِ ريًا كاملًا',
      ur: 'گچھے باندھنا مکمل کریں اور پورا پانی دیں',
    },
  },
  {
    months: [7],
    work: 'pestTreatment',
    source: SOURCES.laboratory,
    onlyIn: 2024,
    text: {
      en: 'Bahariya growers were told to bag bunches, and to control dust mite before harvest without leaving residues',
      ar: 'نُصح مزارعو الواحات البحرية بتكميم العذوق ومكافحة حلم الغبار قبل الحصاد دون ترك متبقيات',
      ur: 'بحریہ میں گچھوں پر تھیلے چڑھانے اور کٹائی سے پہلے دوا کے اثرات چھوڑے بغیر جوؤں کے علاج کی ہدایت دی گئی',
    },
  },
  {
    months: [7, 8],
    work: 'rutabPicking',
    source: SOURCES.bashaier,
    url: 'https://bashaier.net/digital-library/news/2853/01099237407',
    text: {
      en: 'Zaghloul and Samani ripen in late July and early August',
      ar: 'ينضج الزغلول والسماني في أواخر يوليو وأوائل أغسطس',
      ur: 'زغلول اور سمانی جولائی کے آخر اور اگست کے شروع میں پکتی ہیں',
    },
  },
  {
    months: [7],
    work: 'bagging',
    text: {
      en: 'Cover the bunches, and give the third feed',
      ar: 'غطِّ العذوق وأضف الدفعة الثالثة من السماد',
      ur: 'گچھے ڈھانپیں اور کھاد کی تیسری خوراک دیں',
    },
  },
  {
    months: [8],
    work: 'harvest',
    source: SOURCES.resident,
    url: 'https://dostor.org/4433450',
    text: {
      en: 'New Valley picking starts in mid-August or early September',
      ar: 'يبدأ الجني في الوادي الجديد في منتصف أغسطس أو أوائل سبتمبر',
      ur: 'وادی الجدید میں چنائی وسط اگست یا ستمبر کے شروع میں ہوتی ہے',
    },
  },
  {
    months: [8],
    work: 'harvest',
    text: {
      en: 'The harvest starts in Aswan',
      ar: 'يبدأ الحصاد في أسوان',
      ur: 'اسوان میں کٹائی شروع ہوتی ہے',
    },
  },
  {
    months: [9],
    work: 'watering',
    source: SOURCES.ministry,
    url: 'https://www.alnournews.com/3092',
    text: {
      en: 'Water Siwi less, and stop watering Medjool',
      ar: 'قلّل ري السيوي وأوقف ري المجهول',
      ur: 'سیوی کا پانی کم اور مجہول کا بند کریں',
    },
  },
  {
    months: [9],
    work: 'fertilising',
    source: SOURCES.ministry,
    url: 'https://www.alnournews.com/3092',
    text: {
      en: 'Where the crop is in, rebuild the basins and give a light, balanced feed',
      ar: 'بعد جمع المحصول أعد بناء الأحواض وأضف دفعة سماد خفيفة متوازنة',
      ur: 'فصل اترنے کے بعد تھالے دوبارہ بنائیں اور ہلکی متوازن کھاد دیں',
    },
  },
  {
    months: [9],
    work: 'harvest',
    source: SOURCES.newValley,
    onlyIn: 2018,
    url: 'http://desktopparlmany.youm7.com/News/10/240717/زراعة-الوادى-الجديد-حصاد-55-ألف-طن-من-التمر-السيوى',
    text: {
      en: 'The New Valley harvest was over by 21 September, with cleaning, spraying and inspection to follow',
      ar: 'انتهى حصاد الوادي الجديد بحلول 21 سبتمبر، على أن يتبعه التنظيف والرش والفحص',
      ur: 'وادی الجدید میں کٹائی 21 ستمبر تک ختم ہوئی، پھر صفائی، سپرے اور معائنے کا کہا گیا',
    },
  },
  {
    months: [9],
    work: 'harvest',
    text: {
      en: 'The main harvest of soft dates',
      ar: 'الحصاد الرئيسي للأصناف الرطبة',
      ur: 'نرم کھجوروں کی بڑی کٹائی',
    },
  },
  {
    months: [10],
    work: 'harvest',
    source: SOURCES.ministry,
    url: 'https://www.alnournews.com/3092',
    text: {
      en: 'Finish picking in Upper Egypt. In the north, go on with early varieties and start on mid-season ones',
      ar: 'أكمل الجني في الصعيد. وفي الشمال واصل جني الأصناف المبكرة وابدأ المتوسطة',
      ur: 'بالائی مصر میں چنائی مکمل کریں۔ شمال میں اگیتی اقسام جاری رکھیں اور درمیانی شروع کریں',
    },
  },
  {
    months: [10],
    work: 'fertilising',
    source: SOURCES.ministry,
    url: 'https://www.alnournews.com/3092',
    text: {
      en: 'Give each palm 250 g of nitrogen fertiliser and 300 g of potash fertiliser, then water',
      ar: 'أضف لكل نخلة 250 جم من السماد الآزوتي و300 جم من البوتاسي ثم اسقِ',
      ur: 'ہر درخت کو 250 گرام نائٹروجن اور 300 گرام پوٹاش کھاد دے کر پانی دیں',
    },
  },
  {
    months: [10],
    work: 'harvest',
    source: SOURCES.newValley,
    onlyIn: 2025,
    url: 'https://www.elbalad.news/6793216',
    text: {
      en: 'The New Valley harvest ended in October',
      ar: 'انتهى حصاد الوادي الجديد في أكتوبر',
      ur: 'وادی الجدید میں کٹائی اکتوبر میں ختم ہوئی',
    },
  },
  {
    months: [11],
    work: 'harvest',
    text: {
      en: 'Pick the last dates, and clean the crowns',
      ar: 'اجنِ آخر الثمار ونظّف رؤوس النخيل',
      ur: 'آخری کھجوریں چنیں اور درختوں کی چوٹیاں صاف کریں',
    },
  },
  {
    months: [12],
    work: 'baseTrimming',
    source: SOURCES.ministry,
    url: 'https://www.elaard.com/128479',
    text: {
      en: 'Go on cutting fronds. Trim dry bases to slope outward, and leave two rows against the cold',
      ar: 'واصل قطع السعف، وكرّب القواعد الجافة بميل إلى الخارج واترك صفّين للحماية من البرد',
      ur: 'شاخیں کاٹتے رہیں۔ سوکھے ٹھنٹھ باہر کی طرف ڈھلوان کاٹیں اور سردی سے بچاؤ کے لیے دو قطاریں چھوڑیں',
    },
  },
  {
    months: [12],
    work: 'weeding',
    source: SOURCES.ministry,
    url: 'https://www.elaard.com/128479',
    text: {
      en: 'Remove side shoots. Hoe, weed and plough',
      ar: 'أزل الرواكيب واعزق وأزل الحشائش واحرث',
      ur: 'تنے کی اضافی کونپلیں ہٹائیں، گوڈی کریں اور ہل چلائیں',
    },
  },
  {
    months: [12],
    work: 'weevilInspection',
    source: SOURCES.newValley,
    onlyIn: 2025,
    url: 'https://www.elbalad.news/6793216',
    text: {
      en: 'Weevil control went along with the New Valley’s pruning',
      ar: 'رافقت مكافحة السوسة التقليم في الوادي الجديد',
      ur: 'وادی الجدید میں شاخ تراشی کے ساتھ سونڈی کا تدارک ہوا',
    },
  },
  {
    months: [12],
    work: 'manuring',
    text: {
      en: 'Give winter manure and phosphate, and water less',
      ar: 'أضف السماد العضوي الشتوي والفوسفات وقلّل الري',
      ur: 'سردیوں کی گوبر کی کھاد اور فاسفیٹ دیں اور پانی کم کریں',
    },
  },
  {
    months: [],
    work: 'pruning',
    source: SOURCES.laboratory,
    url: 'https://arabkhabar.com/a/1557396',
    text: {
      en: 'Prune moderately with disinfected blades, then treat the palm and dust it with sulphur',
      ar: 'قلّم باعتدال بأدوات مطهّرة، ثم عالج النخلة وعفّرها بالكبريت',
      ur: 'جراثیم سے پاک اوزار سے معتدل شاخ تراشی کریں، پھر دوا لگا کر گندھک چھڑکیں',
    },
  },
  {
    months: [],
    work: 'watering',
    source: SOURCES.laboratory,
    url: 'https://web.elaard.com/125447',
    text: {
      en: 'In a heat wave while the fruit is colouring, water at night',
      ar: 'اسقِ ليلًا في موجات الحر أثناء تلوّن الثمار',
      ur: 'پھل کے رنگ پکڑتے وقت گرمی کی لہر ہو تو رات کو پانی دیں',
    },
  },
  {
    months: [],
    work: 'manuring',
    source: SOURCES.laboratory,
    url: 'https://www.elaard.com/128259',
    text: {
      en: 'For winter, put rotted manure and sulphur in the basins, and give the crowns a protective spray',
      ar: 'للشتاء ضع السماد المتحلل والكبريت في الأحواض ورشّ رؤوس النخيل رشة وقائية',
      ur: 'سردیوں کے لیے تھالوں میں گلی سڑی کھاد اور گندھک ڈالیں اور چوٹیوں پر حفاظتی سپرے کریں',
    },
  },
];
