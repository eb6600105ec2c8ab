import { useEffect, useMemo, useState } from 'react';

import { localArea } from '../../../domain/areaUnits.js';
import { areaM2, centroidOf } from '../../../domain/geometry/measure.js';
import { toPolygon } from '../../../domain/geometry/rings.js';
import { useWords } from '../../hooks/useWords.js';

/** An outline's area as a figure. A farm with no region yet takes the unit of where it is drawn. */
export function useAreaFigure(rings, region) {
  const { t, format } = useWords();
  const [places, setPlaces] = useState(null);

  useEffect(() => {
    // Until the borders have loaded, or if they cannot, the area is in hectares.
    if (!region) import('../../../domain/places.js').then(setPlaces, () => setPlaces(null));
  }, [region]);

  const { unit, value } = useMemo(() => {
    if (rings[0].length < 3) return localArea(0, region);
    const polygon = toPolygon(rings);
    return localArea(areaM2(polygon), region ?? places?.suggestRegion(centroidOf(polygon)));
  }, [rings, region, places]);

  if (value < 0.005) return { value: '–', label: t('map.area') };
  return { value: format.number(value, value < 10 ? 2 : 1), label: t(`map.units.${unit}`) };
}
