import { NotoNastaliqUrdu_400Regular } from '@expo-google-fonts/noto-nastaliq-urdu/400Regular';
import { NotoNastaliqUrdu_700Bold } from '@expo-google-fonts/noto-nastaliq-urdu/700Bold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';

export const FONT_FILES = {
  NotoSansArabic_400Regular,
  NotoSansArabic_700Bold,
  NotoNastaliqUrdu_400Regular,
  NotoNastaliqUrdu_700Bold,
};

// Nastaliq stacks its letters, and is cut off on any shorter line.
const SCRIPTS = {
  en: { leading: 1.35 },
  ar: { leading: 1.6, regular: 'NotoSansArabic_400Regular', bold: 'NotoSansArabic_700Bold' },
  ur: { leading: 2.3, regular: 'NotoNastaliqUrdu_400Regular', bold: 'NotoNastaliqUrdu_700Bold' },
};

export function fontStyle(language, { size, bold }) {
  const script = SCRIPTS[language];
  const metrics = { fontSize: size, lineHeight: Math.round(size * script.leading) };
  if (!script.regular) return { ...metrics, fontWeight: bold ? '700' : '400' };
  return { ...metrics, fontFamily: bold ? script.bold : script.regular };
}
