import { useMemo } from 'react';
import { searchPalms } from '../../../domain/palms/search.js';
import { useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

/** The hits for what was typed, or null while that is blank. */
export function usePalmSearch(farmId, query) {
  const { t } = useWords();
  const grove = useGrove(farmId);
  return useMemo(() => {
    if (query.trim() === '') return null;
    const healths = t('palms.healths', { returnObjects: true });
    return searchPalms(grove, query, {
      ...healths,
      needCare: t('home.needCare'),
      unknown: t('palms.unknown'),
      palm: t('palms.palm'),
    });
  }, [grove, query, t]);
}
