// What the phone's system shows for the app, in the phone's own language. app.config.js builds it in.

export const APP_NAME = { en: 'Sinwan', ar: 'صنوان', ur: 'صنوان' };

/** Why iOS asks for each permission. Android words its own questions. */
export const PURPOSES = {
  NSCameraUsageDescription: {
    en: 'Sinwan takes photos of palms, dates, receipts and documents.',
    ar: 'يلتقط صنوان صور النخيل والتمور والإيصالات والوثائق.',
    ur: 'صنوان درختوں، کھجوروں، رسیدوں اور دستاویزات کی تصویریں لیتا ہے۔',
  },
  NSPhotoLibraryUsageDescription: {
    en: 'Sinwan attaches the photos that you choose.',
    ar: 'يرفق صنوان الصور التي تختارها.',
    ur: 'صنوان آپ کی چنی ہوئی تصویریں منسلک کرتا ہے۔',
  },
  NSLocationWhenInUseUsageDescription: {
    en: 'Sinwan shows where you stand on your farm.',
    ar: 'يعرض صنوان مكان وقوفك في مزرعتك.',
    ur: 'صنوان دکھاتا ہے کہ آپ اپنے فارم میں کہاں کھڑے ہیں۔',
  },
  NSMicrophoneUsageDescription: {
    en: 'Sinwan listens while you hold the microphone button. It keeps no recording.',
    ar: 'يستمع صنوان ما دمت تضغط على زر الميكروفون، ولا يحتفظ بأي تسجيل.',
    ur: 'جب تک آپ مائیک کا بٹن دبائے رکھیں، صنوان سنتا ہے۔ یہ کوئی ریکارڈنگ نہیں رکھتا۔',
  },
  NSSpeechRecognitionUsageDescription: {
    en: 'Sinwan turns what you say into text, which you check before sending.',
    ar: 'يحوّل صنوان كلامك إلى نص تراجعه قبل إرساله.',
    ur: 'صنوان آپ کی بات کو تحریر میں بدلتا ہے، جسے آپ بھیجنے سے پہلے دیکھ لیتے ہیں۔',
  },
  // Never asked for. expo-location links Core Motion, so the App Store refuses a build without it.
  NSMotionUsageDescription: {
    en: 'Sinwan does not read your motion or fitness activity.',
    ar: 'لا يقرأ صنوان بيانات حركتك أو لياقتك.',
    ur: 'صنوان آپ کی حرکت یا فٹنس کی معلومات نہیں پڑھتا۔',
  },
};
