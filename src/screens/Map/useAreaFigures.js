import { useEffect, useMemo, useState } from 'react';

import { inBothUnits } from '../../../domain/areaUnits.js';
import { areaM2, centroidOf } from '../../../domain/geometry/measure.js';
import { toPolygon } from '../../../domain/geometry/rings.js';
import { useWords } from '../../hooks/useWords.js';

/**
 * An outline's area as figures, in the region's unit and in hectares. A farm with no region yet
 * takes the unit of where it is drawn.
 */
export function useAreaFigures(rings, region) {
  const { t, format } = useWords();
  const [places, setPlaces] = useState(null);
  const needsBorders = !region && rings[0].length > 0;

  useEffect(() => {
    // Until the borders have loaded, or if they cannot, the area is in hectares.
    if (needsBorders) import('../../../domain/places.js').then(setPlaces, () => setPlaces(null));
  }, [needsBorders]);

  const areas = useMemo(() => {
    const polygon = toPolygon(rings);
    const m2 = rings[0].length < 3 ? 0 : areaM2(polygon);
    return m2 < 1 ? [] : inBothUnits(m2, region ?? places?.suggestRegion(centroidOf(polygon)));
  }, [rings, region, places]);

  if (areas.length === 0) return [{ value: '–', label: t('map.area') }];
  return areas.map(({ unit, value }) => ({
    value: format.number(value, value < 10 ? 2 : 1),
    label: t(`map.units.${unit}`),
  }));
}
