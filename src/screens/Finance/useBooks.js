import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useToday } from '../../hooks/useToday.js';
import { useSelector } from '../../hooks/useUser.js';
import { selectBooks } from '../../store/booksSelectors.js';
import { selectPeople } from '../../store/teamSelectors.js';

/**
 * Asks the owner's books a question from domain/finance, such as `entriesOf`, about a `scope` of
 * `{ farmIds, period }`. It is asked again only when the scope, the money or the day changes.
 */
export function useBooks(ask, scope) {
  const books = useSelector(useShallow(selectBooks));
  const people = useSelector(useShallow(selectPeople));
  const today = useToday();
  return useMemo(
    () => ask({ books, people }, { ...scope, today }),
    [ask, books, people, scope, today],
  );
}
