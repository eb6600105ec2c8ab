// It speaks for no one country, so it is no country's authority.
export const FAO = {
  name: {
    en: 'FAO, for the whole northern hemisphere',
    ar: 'منظمة الأغذية والزراعة، لنصف الكرة الشمالي كله',
    ur: 'عالمی ادارۂ خوراک و زراعت، پورے شمالی نصف کرے کے لیے',
  },
};
