import { CODE_MINUTES } from './codes.js';

/** `text` fits one SMS: 160 Latin characters, or 70 Arabic ones. Mail adds `subject` and `advice`. */
export const CODE_MESSAGES = {
  en: {
    subject: 'Your Sinwan sign-in code',
    text: (code) => `Your Sinwan code is ${code}. It is valid for ${CODE_MINUTES} minutes.`,
    advice: 'Do not share it with anyone. If you did not ask for it, ignore this message.',
  },
  ar: {
    subject: 'رمز الدخول إلى صنوان',
    text: (code) => `رمز الدخول إلى صنوان هو ${code}. صالح لمدة ${CODE_MINUTES} دقائق.`,
    advice: 'لا تشاركه مع أحد. إن لم تطلبه فتجاهل هذه الرسالة.',
  },
  ur: {
    subject: 'صنوان میں سائن اِن کا کوڈ',
    text: (code) => `آپ کا صنوان کوڈ ${code} ہے۔ یہ ${CODE_MINUTES} منٹ تک کارآمد ہے۔`,
    advice: 'یہ کوڈ کسی کو نہ بتائیں۔ اگر آپ نے یہ نہیں منگوایا تو اس پیغام کو نظر انداز کر دیں۔',
  },
};

export const knownLanguage = (language) =>
  Object.keys(CODE_MESSAGES).includes(language) ? language : 'en';
