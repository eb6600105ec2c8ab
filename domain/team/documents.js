export const WARNING_DAYS = [30, 7];

// The server names these too, in its mail and texts.
const TITLES = new Map(
  Object.entries({
    residence: { en: 'Residence permit', ar: 'الإقامة', ur: 'اقامہ' },
    workPermit: { en: 'Work permit', ar: 'رخصة العمل', ur: 'ورک پرمٹ' },
    passport: { en: 'Passport', ar: 'جواز السفر', ur: 'پاسپورٹ' },
    insurance: { en: 'Health insurance', ar: 'التأمين الطبي', ur: 'ہیلتھ انشورنس' },
    contract: { en: 'Contract', ar: 'عقد العمل', ur: 'ملازمت کا معاہدہ' },
    exitVisa: { en: 'Exit and re-entry visa', ar: 'تأشيرة الخروج والعودة', ur: 'خروج و عودہ ویزا' },
    drivingLicence: { en: 'Driving licence', ar: 'رخصة القيادة', ur: 'ڈرائیونگ لائسنس' },
    identityCard: { en: 'Identity card', ar: 'بطاقة الهوية', ur: 'شناختی کارڈ' },
  }),
);

/** A document's title is one of these, or the user's own words. */
export const USUAL_DOCUMENTS = [...TITLES.keys()];

export const documentTitle = (title, language) => TITLES.get(title)?.[language] ?? title;

/** `[{ member, document }]` across a team, soonest expiry first. Those who have left are left out. */
export const documentRegister = (people) =>
  people
    .filter(({ member }) => !member.archived)
    .flatMap(({ member, documents }) => documents.map((document) => ({ member, document })))
    .sort((a, b) => (a.document.expiresOn < b.document.expiresOn ? -1 : 1));
