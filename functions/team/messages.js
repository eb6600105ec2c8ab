export const INVITATION = {
  en: (from) => ({
    subject: 'An invitation to Sinwan',
    text: `${from} invites you to their farm team. Sign in to the Sinwan app with this address to accept.`,
  }),
  ar: (from) => ({
    subject: 'دعوة إلى صنوان',
    text: `يدعوك ${from} إلى فريق مزرعته. سجّل الدخول إلى تطبيق صنوان بهذا العنوان لقبول الدعوة.`,
  }),
  ur: (from) => ({
    subject: 'صنوان میں شمولیت کی دعوت',
    text: `${from} نے آپ کو اپنے فارم کی ٹیم میں بلایا ہے۔ قبول کرنے کے لیے اسی پتے سے صنوان ایپ میں سائن اِن کریں۔`,
  }),
};

export const EXPIRY = {
  en: ({ name, title, day }) => ({
    subject: 'A document is about to expire',
    text: `Sinwan: ${title} of ${name} expires on ${day}.`,
  }),
  ar: ({ name, title, day }) => ({
    subject: 'وثيقة توشك على الانتهاء',
    text: `صنوان: تنتهي صلاحية ${title} (${name}) في ${day}.`,
  }),
  ur: ({ name, title, day }) => ({
    subject: 'ایک دستاویز کی میعاد ختم ہونے والی ہے',
    text: `صنوان: ${title} (${name}) کی میعاد ${day} کو ختم ہو رہی ہے۔`,
  }),
};
