export const SOURCES = {
  ministry: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Ministry of Environment, Water and Agriculture',
      ar: 'وزارة البيئة والمياه والزراعة',
      ur: 'وزارتِ ماحولیات، پانی و زراعت',
    },
  },
  calendar2016: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Ministry of Agriculture, 2016 calendar',
      ar: 'وزارة الزراعة، تقويم 2016',
      ur: 'وزارتِ زراعت، 2016 کا کیلنڈر',
    },
  },
  easternBranch: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Ministry of Environment, Water and Agriculture, Eastern Province',
      ar: 'فرع وزارة البيئة والمياه والزراعة بالمنطقة الشرقية',
      ur: 'وزارتِ ماحولیات، پانی و زراعت، مشرقی صوبہ',
    },
  },
  extension: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'General Administration of Agricultural Extension',
      ar: 'الإدارة العامة للإرشاد الزراعي',
      ur: 'محکمۂ زرعی توسیع',
    },
  },
  unnamedExtension: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Saudi agricultural extension (no ministry named)',
      ar: 'الإرشاد الزراعي السعودي (دون تسمية الوزارة)',
      ur: 'سعودی زرعی توسیع (وزارت کا نام درج نہیں)',
    },
  },
  datesCity: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Director of King Abdullah Dates City, Al-Ahsa',
      ar: 'مدير مدينة الملك عبدالله للتمور بالأحساء',
      ur: 'ڈائریکٹر، شاہ عبداللہ کھجور سٹی، الاحساء',
    },
  },
  engineer: {
    viaPress: true,
    name: { en: 'An agricultural engineer', ar: 'مهندس زراعي', ur: 'ایک زرعی انجینئر' },
  },
  hawalah: { name: { en: 'Hawalah Today', ar: 'صحيفة حوالة اليوم', ur: 'حوالہ ٹوڈے' } },
  directory: { name: { en: 'KSA Directory', ar: 'دليل السعودية', ur: 'سعودی ڈائریکٹری' } },
};
