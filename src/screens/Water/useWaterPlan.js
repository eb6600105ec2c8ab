import { waterPlan } from '../../../domain/irrigation.js';
import { useToday } from '../../hooks/useToday.js';
import { useGrove } from '../../hooks/useUser.js';

export const useWaterPlan = (farm) => waterPlan(farm, useGrove(farm.id), useToday());
