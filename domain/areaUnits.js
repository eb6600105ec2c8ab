const HECTARE = { unit: 'hectare', m2: 10000 };

const UNIT_OF_REGION = {
  SA: { unit: 'dunam', m2: 1000 },
  IQ: { unit: 'iraqiDunam', m2: 2500 },
  EG: { unit: 'feddan', m2: 4200.83 },
};

/** An area in the unit that a region's farmers use. */
export function localArea(areaM2, region) {
  const { unit, m2 } = UNIT_OF_REGION[region] ?? HECTARE;
  return { unit, value: areaM2 / m2 };
}

/** An area in the region's own unit, and then in hectares if that is another. */
export const inBothUnits = (areaM2, region) =>
  (region in UNIT_OF_REGION ? [region, null] : [null]).map((place) => localArea(areaM2, place));
