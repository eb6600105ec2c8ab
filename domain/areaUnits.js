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
