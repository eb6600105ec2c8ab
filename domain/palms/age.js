import { differenceInYears } from 'date-fns/differenceInYears';
import { subYears } from 'date-fns/subYears';
import { dateOf, dayOf } from '../days.js';

// An age is kept as a planting day, so that it grows by itself.

export const plantingDay = (ageYears, today) =>
  ageYears === null ? null : dayOf(subYears(dateOf(today), ageYears));

export const ageInYears = (plantedOn, today) =>
  plantedOn === null ? null : Math.max(0, differenceInYears(dateOf(today), dateOf(plantedOn)));
