export const SOURCES = {
  ministry: {
    isAuthority: true,
    viaPress: true,
    name: { en: 'Ministry of Agriculture', ar: 'وزارة الزراعة', ur: 'وزارتِ زراعت' },
  },
  plantProtection: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Ministry of Agriculture, Plant Protection Directorate',
      ar: 'وزارة الزراعة، دائرة وقاية المزروعات',
      ur: 'وزارتِ زراعت، محکمۂ تحفظِ نباتات',
    },
  },
  basra: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Basra Agriculture Directorate',
      ar: 'مديرية زراعة البصرة',
      ur: 'محکمۂ زراعت، بصرہ',
    },
  },
  najaf: {
    isAuthority: true,
    name: { en: 'Najaf Agriculture Directorate', ar: 'مديرية زراعة النجف', ur: 'محکمۂ زراعت، نجف' },
  },
  diwaniya: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Diwaniya Agriculture Directorate',
      ar: 'مديرية زراعة الديوانية',
      ur: 'محکمۂ زراعت، دیوانیہ',
    },
  },
  karbala: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Karbala Agriculture Directorate',
      ar: 'مديرية زراعة كربلاء',
      ur: 'محکمۂ زراعت، کربلا',
    },
  },
  muthanna: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Muthanna Agriculture Directorate',
      ar: 'مديرية زراعة المثنى',
      ur: 'محکمۂ زراعت، مثنیٰ',
    },
  },
  diyala: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Diyala Provincial Council, agriculture committee',
      ar: 'لجنة الزراعة في مجلس محافظة ديالى',
      ur: 'دیالیٰ صوبائی کونسل کی زرعی کمیٹی',
    },
  },
  diyalaGrower: {
    viaPress: true,
    name: { en: 'A Diyala grower', ar: 'مزارع في ديالى', ur: 'دیالیٰ کا ایک کاشتکار' },
  },
  maysanGrowers: {
    viaPress: true,
    name: { en: 'Maysan growers', ar: 'مزارعون في ميسان', ur: 'میسان کے کاشتکار' },
  },
  dubasStudy: {
    name: {
      en: 'Hussain, Bulletin of Entomological Research',
      ar: 'حسين، نشرة بحوث الحشرات',
      ur: 'حسین، تحقیقِ حشرات کا جریدہ',
    },
  },
  mothStudy: {
    name: {
      en: 'Al-Jorany and others, University of Baghdad',
      ar: 'الجوراني وآخرون، جامعة بغداد',
      ur: 'الجورانی اور دیگر، جامعہ بغداد',
    },
  },
};
