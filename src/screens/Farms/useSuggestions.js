import { useEffect, useState } from 'react';
import { centroidOf } from '../../../domain/geometry/measure.js';

async function suggestFor(boundary) {
  const { suggestCurrency, suggestRegion } = await import('../../../domain/places.js');
  const centroid = centroidOf(boundary);
  return { currency: suggestCurrency(centroid), region: suggestRegion(centroid) };
}

/** The `{ currency, region }` of a boundary's centroid, once the bundled borders have loaded. */
export function useSuggestions(boundary) {
  const [suggestions, setSuggestions] = useState({});
  useEffect(() => {
    if (boundary) suggestFor(boundary).then(setSuggestions);
  }, [boundary]);
  return suggestions;
}
