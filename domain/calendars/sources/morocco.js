export const SOURCES = {
  inra: {
    isAuthority: true,
    name: {
      en: 'National Institute of Agricultural Research (INRA)',
      ar: 'المعهد الوطني للبحث الزراعي',
      ur: 'قومی ادارۂ زرعی تحقیق',
    },
  },
  guide: {
    isAuthority: true,
    name: {
      en: '2019 farmer’s guide, presenting the farm advisory office (ONCA)',
      ar: 'دليل الفلاح 2019، الذي يعرّف بالمكتب الوطني للاستشارة الفلاحية',
      ur: 'کسان گائیڈ 2019، جس میں قومی زرعی مشاورتی دفتر کا تعارف ہے',
    },
  },
  oasisAgency: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Oasis development agency (ANDZOA)',
      ar: 'الوكالة الوطنية لتنمية مناطق الواحات وشجر الأركان',
      ur: 'قومی ادارہ برائے ترقیٔ نخلستان',
    },
  },
  tafilaletOffice: {
    isAuthority: true,
    viaPress: true,
    name: {
      en: 'Tafilalet agricultural development office (ORMVA)',
      ar: 'المكتب الجهوي للاستثمار الفلاحي لتافيلالت',
      ur: 'دفتر برائے زرعی ترقی، تافیلالت',
    },
  },
  trial: {
    name: {
      en: 'An INRA trial on drip-fed Medjool, not issued advice',
      ar: 'تجربة للمعهد الوطني للبحث الزراعي على المجهول بالتنقيط، وليست توصية',
      ur: 'ڈرپ پر مجہول کھجور کا قومی ادارۂ زرعی تحقیق کا تجربہ، ہدایت نہیں',
    },
  },
  federation: {
    viaPress: true,
    name: {
      en: 'Maroc Dattes, the growers’ federation',
      ar: 'فيدرالية تمور المغرب',
      ur: 'مراکشی کھجور کاشتکاروں کی فیڈریشن',
    },
  },
  figuigStudy: { name: { en: 'A study in Figuig', ar: 'دراسة في فجيج', ur: 'فجیج کی ایک تحقیق' } },
  erfoudGrowers: {
    viaPress: true,
    name: { en: 'Erfoud growers', ar: 'مزارعون في أرفود', ur: 'ارفود کے کاشتکار' },
  },
  figuigGrower: {
    viaPress: true,
    name: { en: 'A Figuig grower', ar: 'مزارع في فجيج', ur: 'فجیج کا ایک کاشتکار' },
  },
};
