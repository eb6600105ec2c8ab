import { createContext, useContext } from 'react';

export const WordsContext = createContext(null);

/** `{ t, explain, format, language, direction, isRtl }` for the current language. */
export const useWords = () => useContext(WordsContext);
