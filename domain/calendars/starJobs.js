/**
 * Each period's jobs, with the type of `work` that they are. None is official advice, and only
 * those marked `sourced` were found in a source that docs/agronomy.md credits.
 */
export const STAR_JOBS = {
  murabbaaniya: [
    {
      work: 'watering',
      sourced: true,
      text: { en: 'Water less', ar: 'قلّل الري', ur: 'پانی کم دیں' },
    },
    {
      work: 'weeding',
      sourced: true,
      text: {
        en: 'Clean the basins, and heap earth around each trunk',
        ar: 'نظّف الأحواض وكوّم التراب حول الجذوع',
        ur: 'تھالے صاف کریں اور تنوں کے گرد مٹی چڑھائیں',
      },
    },
    {
      work: 'manuring',
      sourced: true,
      text: {
        en: 'Give well-rotted manure',
        ar: 'أضف السماد العضوي المتحلل',
        ur: 'گوبر کی گلی سڑی کھاد ڈالیں',
      },
    },
    {
      work: 'pruning',
      text: {
        en: 'Cut dry fronds and their bases, and seal the cuts',
        ar: 'اقطع السعف اليابس والكرب وغطِّ مواضع القطع',
        ur: 'سوکھی شاخیں اور ان کے ٹھنٹھ کاٹ کر زخم بند کریں',
      },
    },
    {
      work: 'planting',
      text: {
        en: 'Wrap offshoots against frost',
        ar: 'لفّ الفسائل لحمايتها من الصقيع',
        ur: 'زیر بچوں کو کورے سے بچانے کے لیے لپیٹیں',
      },
    },
  ],
  shabat: [
    {
      work: 'fertilising',
      sourced: true,
      text: {
        en: 'Plough and fertilise as the cold eases',
        ar: 'احرث الأرض وسمّدها مع انكسار البرد',
        ur: 'سردی کم ہونے پر ہل چلائیں اور کھاد ڈالیں',
      },
    },
    {
      work: 'spineRemoval',
      text: {
        en: 'Remove spines, and finish pruning',
        ar: 'أزل الأشواك وأكمل التقليم',
        ur: 'کانٹے اتاریں اور شاخ تراشی مکمل کریں',
      },
    },
    {
      work: 'pollenCollection',
      text: {
        en: 'Watch for the first male spathes',
        ar: 'راقب أول طلع الفحول',
        ur: 'نر درختوں کی پہلی سیپیوں پر نظر رکھیں',
      },
    },
  ],
  aqarib: [
    {
      work: 'pollination',
      sourced: true,
      text: {
        en: 'Pollinate as the spathes open',
        ar: 'لقّح مع تفتّح الطلع',
        ur: 'سیپیاں کھلنے پر زیرگی کریں',
      },
    },
    {
      work: 'planting',
      sourced: true,
      text: { en: 'Plant offshoots', ar: 'اغرس الفسائل', ur: 'زیر بچے لگائیں' },
    },
    {
      work: 'pollenCollection',
      text: {
        en: 'Collect and dry pollen',
        ar: 'اجمع اللقاح وجفّفه',
        ur: 'زردانہ جمع کر کے سکھائیں',
      },
    },
    {
      work: 'fertilising',
      text: {
        en: 'Give the first nitrogen feed',
        ar: 'أضف الدفعة الأولى من النيتروجين',
        ur: 'نائٹروجن کی پہلی خوراک دیں',
      },
    },
    {
      work: 'pestTreatment',
      text: {
        en: 'Look for spathe rot',
        ar: 'افحص الطلع بحثًا عن الخياس',
        ur: 'سیپیوں میں سڑن کی جانچ کریں',
      },
    },
  ],
  hamimayn: [
    {
      work: 'pollination',
      sourced: true,
      text: {
        en: 'Pollinate the last spathes',
        ar: 'لقّح آخر الطلع',
        ur: 'آخری سیپیوں کی زیرگی کریں',
      },
    },
    {
      work: 'fertilising',
      sourced: true,
      text: { en: 'Feed the palms', ar: 'سمّد النخيل', ur: 'درختوں کو کھاد دیں' },
    },
    {
      work: 'planting',
      sourced: true,
      text: { en: 'Finish planting', ar: 'أكمل غرس الفسائل', ur: 'پودے لگانا مکمل کریں' },
    },
    {
      work: 'thinning',
      text: { en: 'Shorten the strands', ar: 'قصّر الشماريخ', ur: 'لڑیاں چھوٹی کریں' },
    },
    {
      work: 'pestTreatment',
      text: {
        en: 'Watch for dubas bug and lesser date moth',
        ar: 'راقب الدوباس والحميرة',
        ur: 'ڈوباس اور کھجور کے چھوٹے پروانے پر نظر رکھیں',
      },
    },
  ],
  dhiraayn: [
    {
      work: 'thinning',
      text: {
        en: 'Thin the fruit and the bunches',
        ar: 'خفّ الثمار والعذوق',
        ur: 'پھل اور گچھوں کی چھدرائی کریں',
      },
    },
    {
      work: 'bunchTying',
      text: {
        en: 'Start lowering and tying bunches',
        ar: 'ابدأ تقويس العذوق وربطها',
        ur: 'گچھے جھکانا اور باندھنا شروع کریں',
      },
    },
    { work: 'watering', text: { en: 'Water more', ar: 'زد الري', ur: 'پانی بڑھائیں' } },
  ],
  thurayya: [
    {
      work: 'rutabPicking',
      sourced: true,
      text: {
        en: 'Pick the first rutab, from 20 May in Al-Ahsa',
        ar: 'اخرف بواكير الرطب، من 20 مايو في الأحساء',
        ur: 'پہلی تازہ کھجور چنیں، الاحساء میں 20 مئی سے',
      },
    },
    {
      work: 'bunchTying',
      text: { en: 'Finish tying bunches', ar: 'أكمل ربط العذوق', ur: 'گچھے باندھنا مکمل کریں' },
    },
    { work: 'fertilising', text: { en: 'Give potassium', ar: 'أضف البوتاسيوم', ur: 'پوٹاش دیں' } },
    {
      work: 'pestTreatment',
      text: { en: 'Watch for dust mite', ar: 'راقب حلم الغبار', ur: 'گرد والی جوؤں پر نظر رکھیں' },
    },
  ],
  tuwaybi: [
    {
      work: 'rutabPicking',
      sourced: true,
      text: {
        en: 'Pick Shishi rutab in late June',
        ar: 'اخرف رطب الشيشي في أواخر يونيو',
        ur: 'جون کے آخر میں شیشی کی تازہ کھجور چنیں',
      },
    },
    {
      work: 'bagging',
      text: { en: 'Bag the bunches', ar: 'كمّم العذوق', ur: 'گچھوں پر تھیلے چڑھائیں' },
    },
    {
      work: 'watering',
      text: {
        en: 'Water at the summer rate, early or late in the day',
        ar: 'اسقِ بمعدل الصيف، أول النهار أو آخره',
        ur: 'گرمیوں کے حساب سے صبح سویرے یا شام کو پانی دیں',
      },
    },
  ],
  jawza: [
    {
      work: 'rutabPicking',
      sourced: true,
      text: {
        en: 'The fruit colours: pick Khalas rutab in mid-July',
        ar: 'يتلوّن البسر: اخرف رطب الخلاص في منتصف يوليو',
        ur: 'پھل رنگ پکڑتا ہے: وسط جولائی میں خلاص کی تازہ کھجور چنیں',
      },
    },
    {
      work: 'bunchTying',
      text: { en: 'Prop heavy bunches', ar: 'اسند العذوق الثقيلة', ur: 'بھاری گچھوں کو سہارا دیں' },
    },
  ],
  mirzam: [
    {
      work: 'rutabPicking',
      sourced: true,
      text: {
        en: 'Pick rutab at its peak, in the heat called “the date cooker”',
        ar: 'اخرف الرطب في ذروته، فهذا «طباخ التمر»',
        ur: 'کھجور پکانے والی اس گرمی میں چنائی عروج پر ہوتی ہے',
      },
    },
    {
      work: 'weeding',
      text: { en: 'Clear fallen fruit', ar: 'اجمع الثمار المتساقطة', ur: 'گرا ہوا پھل اٹھائیں' },
    },
    {
      work: 'packing',
      text: {
        en: 'Get crates and drying floors ready',
        ar: 'جهّز الصناديق وأماكن التجفيف',
        ur: 'کریٹ اور سکھانے کی جگہ تیار کریں',
      },
    },
  ],
  kulaybayn: [
    {
      work: 'harvest',
      sourced: true,
      text: {
        en: 'Start the tamr harvest in mid-August',
        ar: 'ابدأ جني التمر في منتصف أغسطس',
        ur: 'وسط اگست میں پکی کھجور کی کٹائی شروع کریں',
      },
    },
    {
      work: 'watering',
      text: {
        en: 'Ease off water before the harvest',
        ar: 'خفّف الري قبل الصرام',
        ur: 'کٹائی سے پہلے پانی کم کریں',
      },
    },
  ],
  suhail: [
    {
      work: 'harvest',
      sourced: true,
      text: {
        en: 'Bring in the main harvest: Khalas in September, Ruzeiz in October',
        ar: 'اصرم المحصول: الخلاص في سبتمبر والرزيز في أكتوبر',
        ur: 'بڑی کٹائی کریں: خلاص ستمبر میں اور رزیز اکتوبر میں',
      },
    },
    {
      work: 'packing',
      text: {
        en: 'Dry, sort and store the dates',
        ar: 'جفّف التمر وافرزه وخزّنه',
        ur: 'کھجوریں سکھائیں، چھانٹیں اور ذخیرہ کریں',
      },
    },
    {
      work: 'offshootSeparation',
      text: {
        en: 'Separate and plant offshoots',
        ar: 'افصل الفسائل واغرسها',
        ur: 'زیر بچے علیحدہ کر کے لگائیں',
      },
    },
    {
      work: 'pruning',
      text: {
        en: 'Cut old fruit stalks',
        ar: 'اقطع العراجين القديمة',
        ur: 'گچھوں کی پرانی ڈنڈیاں کاٹیں',
      },
    },
  ],
  wasm: [
    {
      work: 'watering',
      sourced: true,
      text: { en: 'Water less often', ar: 'باعد بين الريّات', ur: 'پانی کا وقفہ بڑھائیں' },
    },
    {
      work: 'manuring',
      sourced: true,
      text: {
        en: 'Manure the palms',
        ar: 'أضف السماد العضوي للنخيل',
        ur: 'درختوں کو گوبر کی کھاد دیں',
      },
    },
    {
      work: 'pestTreatment',
      sourced: true,
      text: {
        en: 'Treat dubas bug if you see it',
        ar: 'كافح الدوباس إن ظهر',
        ur: 'ڈوباس نظر آئے تو علاج کریں',
      },
    },
    { work: 'weeding', text: { en: 'Clean the grove', ar: 'نظّف البستان', ur: 'باغ صاف کریں' } },
    {
      work: 'weevilInspection',
      text: {
        en: 'Inspect for red palm weevil',
        ar: 'افحص النخيل بحثًا عن السوسة الحمراء',
        ur: 'سرخ سونڈی کا معائنہ کریں',
      },
    },
  ],
};
