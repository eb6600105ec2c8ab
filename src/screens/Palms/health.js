import { countByHealth } from '../../../domain/palms/grove.js';
import { NEEDING_CARE } from '../../../domain/records/palmFields.js';

export const countNeedingCare = (grove) =>
  NEEDING_CARE.reduce((count, health) => count + (countByHealth(grove).get(health) ?? 0), 0);

export const HEALTH_LOOKS = {
  healthy: { icon: 'heart', tone: 'good' },
  watch: { icon: 'eye', tone: 'warning' },
  sick: { icon: 'medkit', tone: 'bad' },
  dead: { icon: 'close-circle', tone: 'neutral' },
};
