import { useWords } from '../hooks/useWords.js';
import { chooseLanguage } from '../i18n/languageChoice.js';
import { LANGUAGES } from '../i18n/languages.js';
import Segments from './Segments';

const OPTIONS = Object.entries(LANGUAGES).map(([language, { name }]) => ({
  value: language,
  label: name,
  language,
}));

export default function LanguagePicker() {
  const { t, language } = useWords();
  return (
    <Segments
      label={t('common.language')}
      options={OPTIONS}
      value={language}
      onChange={chooseLanguage}
    />
  );
}
