/**
 * The twelve periods of the Arabian farming year and their 28 stars, as the farmers of Najd count
 * them. A star starts on the same month and day every year, so 29 February lengthens Sa‘d Bula‘.
 */
export const STAR_PERIODS = [
  {
    id: 'murabbaaniya',
    name: { en: 'Al-Murabba‘aniya', ar: 'المربعانية', ur: 'مربعانیہ' },
    stars: [
      { starts: '12-07', name: { en: 'Al-Iklil', ar: 'الإكليل', ur: 'اکلیل' } },
      { starts: '12-20', name: { en: 'Al-Qalb', ar: 'القلب', ur: 'قلب' } },
      { starts: '01-02', name: { en: 'Al-Shawla', ar: 'الشولة', ur: 'شولہ' } },
    ],
  },
  {
    id: 'shabat',
    name: { en: 'Al-Shabat', ar: 'الشبط', ur: 'شبط' },
    stars: [
      { starts: '01-15', name: { en: 'Al-Na‘ayim', ar: 'النعايم', ur: 'نعائم' } },
      { starts: '01-28', name: { en: 'Al-Balda', ar: 'البلدة', ur: 'بلدہ' } },
    ],
  },
  {
    id: 'aqarib',
    name: { en: 'Al-‘Aqarib', ar: 'العقارب', ur: 'عقارب' },
    stars: [
      { starts: '02-10', name: { en: 'Sa‘d al-Dhabih', ar: 'سعد الذابح', ur: 'سعد ذابح' } },
      { starts: '02-23', name: { en: 'Sa‘d Bula‘', ar: 'سعد بلع', ur: 'سعد بلع' } },
      { starts: '03-08', name: { en: 'Sa‘d al-Su‘ud', ar: 'سعد السعود', ur: 'سعد سعود' } },
    ],
  },
  {
    id: 'hamimayn',
    name: { en: 'Al-Hamimayn', ar: 'الحميمين', ur: 'حمیمین' },
    stars: [
      { starts: '03-21', name: { en: 'Sa‘d al-Akhbiya', ar: 'سعد الأخبية', ur: 'سعد اخبیہ' } },
      { starts: '04-03', name: { en: 'Al-Muqaddam', ar: 'المقدم', ur: 'مقدم' } },
    ],
  },
  {
    id: 'dhiraayn',
    name: { en: 'Al-Dhira‘ayn', ar: 'الذراعين', ur: 'ذراعین' },
    stars: [
      { starts: '04-16', name: { en: 'Al-Mu’akhkhar', ar: 'المؤخر', ur: 'مؤخر' } },
      { starts: '04-29', name: { en: 'Al-Risha', ar: 'الرشاء', ur: 'رشا' } },
    ],
  },
  {
    id: 'thurayya',
    name: { en: 'Al-Thurayya', ar: 'الثريا', ur: 'ثریا' },
    stars: [
      { starts: '05-12', name: { en: 'Al-Sharatayn', ar: 'الشرطين', ur: 'شرطین' } },
      { starts: '05-25', name: { en: 'Al-Butayn', ar: 'البطين', ur: 'بطین' } },
      { starts: '06-07', name: { en: 'Al-Thurayya', ar: 'الثريا', ur: 'ثریا' } },
    ],
  },
  {
    id: 'tuwaybi',
    name: { en: 'Al-Tuwaybi‘', ar: 'التويبع', ur: 'تویبع' },
    stars: [{ starts: '06-20', name: { en: 'Al-Dabaran', ar: 'الدبران', ur: 'دبران' } }],
  },
  {
    id: 'jawza',
    name: { en: 'Al-Jawza', ar: 'الجوزاء', ur: 'جوزا' },
    stars: [
      { starts: '07-03', name: { en: 'Al-Haq‘a', ar: 'الهقعة', ur: 'ہقعہ' } },
      { starts: '07-16', name: { en: 'Al-Han‘a', ar: 'الهنعة', ur: 'ہنعہ' } },
    ],
  },
  {
    id: 'mirzam',
    name: { en: 'Al-Mirzam', ar: 'المرزم', ur: 'مرزم' },
    stars: [{ starts: '07-29', name: { en: 'Al-Dhira‘', ar: 'الذراع', ur: 'ذراع' } }],
  },
  {
    id: 'kulaybayn',
    name: { en: 'Al-Kulaybayn', ar: 'الكليبين', ur: 'کلیبین' },
    stars: [{ starts: '08-11', name: { en: 'Al-Nathra', ar: 'النثرة', ur: 'نثرہ' } }],
  },
  {
    id: 'suhail',
    name: { en: 'Suhail', ar: 'سهيل', ur: 'سہیل' },
    stars: [
      { starts: '08-24', name: { en: 'Al-Tarfa', ar: 'الطرفة', ur: 'طرفہ' } },
      { starts: '09-06', name: { en: 'Al-Jabha', ar: 'الجبهة', ur: 'جبہہ' } },
      { starts: '09-20', name: { en: 'Al-Zubra', ar: 'الزبرة', ur: 'زبرہ' } },
      { starts: '10-03', name: { en: 'Al-Sarfa', ar: 'الصرفة', ur: 'صرفہ' } },
    ],
  },
  {
    id: 'wasm',
    name: { en: 'Al-Wasm', ar: 'الوسم', ur: 'وسم' },
    stars: [
      { starts: '10-16', name: { en: 'Al-‘Awwa', ar: 'العواء', ur: 'عوا' } },
      { starts: '10-29', name: { en: 'Al-Simak', ar: 'السماك', ur: 'سماک' } },
      { starts: '11-11', name: { en: 'Al-Ghafr', ar: 'الغفر', ur: 'غفر' } },
      { starts: '11-24', name: { en: 'Al-Zubana', ar: 'الزبانا', ur: 'زبانا' } },
    ],
  },
];
