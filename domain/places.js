// The bundled borders weigh 600 kB, so the app imports this module only when it needs an answer.
import { iso1A2Code } from '@rapideditor/country-coder';
import countryToCurrency from 'country-to-currency';

const COUNTRIES_WITH_CALENDAR = ['SA', 'EG', 'MA', 'IQ'];

// A territory can have another currency than the country that it belongs to.
const countryAt = ({ lat, lng }) => iso1A2Code([lng, lat], { level: 'territory' });

/** The ISO 4217 currency of a place, or null at sea and on unclaimed land. */
export const suggestCurrency = (position) => countryToCurrency[countryAt(position)] ?? null;

export function suggestRegion(position) {
  const country = countryAt(position);
  return COUNTRIES_WITH_CALENDAR.includes(country) ? country : 'other';
}
