// Each language is named in itself. Digits stay 0–9, and the calendar Gregorian, in all three.
export const LANGUAGES = {
  en: { name: 'English', direction: 'ltr', locale: 'en-GB' },
  ar: { name: 'العربية', direction: 'rtl', locale: 'ar-u-ca-gregory-nu-latn' },
  ur: { name: 'اردو', direction: 'rtl', locale: 'ur-u-ca-gregory-nu-latn' },
};
