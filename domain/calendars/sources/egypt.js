export const SOURCES = {
  ministry: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Ministry of Agriculture and Land Reclamation',
      ar: 'وزارة الزراعة واستصلاح الأراضي',
      ur: 'وزارتِ زراعت و بحالیٔ اراضی',
    },
  },
  horticulture: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Ministry of Agriculture, Central Administration for Horticulture',
      ar: 'وزارة الزراعة، الإدارة المركزية للبساتين',
      ur: 'وزارتِ زراعت، مرکزی محکمۂ باغبانی',
    },
  },
  climateCentre: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Ministry of Agriculture, Climate Information Center',
      ar: 'وزارة الزراعة، مركز معلومات المناخ',
      ur: 'وزارتِ زراعت، مرکزِ معلوماتِ موسم',
    },
  },
  laboratory: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Central Laboratory for Date Palm',
      ar: 'المعمل المركزي للنخيل',
      ur: 'مرکزی تجربہ گاہ برائے کھجور',
    },
  },
  newValley: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'New Valley Agriculture Directorate',
      ar: 'مديرية الزراعة بالوادي الجديد',
      ur: 'محکمۂ زراعت، وادی الجدید',
    },
  },
  ismailia: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Ismailia Agriculture Directorate',
      ar: 'مديرية الزراعة بالإسماعيلية',
      ur: 'محکمۂ زراعت، اسماعیلیہ',
    },
  },
  bashaier: { name: { en: 'Bashaier', ar: 'شبكة بشاير', ur: 'بشایر' } },
  resident: {
    viaPress: true,
    name: {
      en: 'A New Valley resident',
      ar: 'أحد أهالي الوادي الجديد',
      ur: 'وادی الجدید کا ایک رہائشی',
    },
  },
};
