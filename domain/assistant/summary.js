import { waterPlan } from '../irrigation.js';
import { countPalms, varietiesOf } from '../palms/grove.js';
import { comingSeason, forecastOf } from '../production/forecast.js';
import { listHarvests } from '../production/harvests.js';
import { seasonsOf } from '../production/seasons.js';
import { newestFirst } from '../records/sharedRecord.js';
import { groupByStatus, inTaskOrder } from '../team/tasks.js';
import {
  healthFacts,
  lastOfEachWork,
  namedPalmFacts,
  seasonFacts,
  taskFacts,
  workFacts,
} from './facts.js';
import { bytesOf, MAX_BYTES } from './limits.js';

/** The `total` tells the model when it sees only the first few. */
const firstOf = (all, most, describe = (item) => item) => ({
  total: all.length,
  first: all.slice(0, most).map(describe),
});

const weigh = (items) => ({ items, bytes: bytesOf(items), spare: bytesOf(items.slice(1)) });

/** Shortens the largest lists until the whole fits. Their first items are the last to go. */
function fit(figures, lists) {
  const weighed = Object.values(lists).map(({ first }) => weigh(first));
  let excess = bytesOf({ ...figures, ...lists }) - MAX_BYTES.summary;
  while (excess > 0) {
    const [{ items, bytes }] = weighed.sort((a, b) => b.spare - a.spare || b.bytes - a.bytes);
    items.pop();
    weighed[0] = weigh(items);
    excess -= bytes - weighed[0].bytes;
  }
  return { ...figures, ...lists };
}

/**
 * What the model is told of a farm, at a size that no farm can exceed. It comes from the farm's own feed
 * and its people's names, so it holds no money, pay, address or position, whoever is asking.
 */
export function summarise(records, question) {
  const { farm, grove, crew, today, todayIn } = records;
  const entries = newestFirst(records.workEntries);
  const harvests = listHarvests(records.harvests);
  const tasks = groupByStatus(records.tasks, todayIn);
  const tasksThatAre = (status, most) =>
    firstOf(inTaskOrder(tasks[status]), most, (task) => taskFacts(grove, crew, task));
  const water = waterPlan(farm, grove, today);

  const figures = {
    name: farm.name,
    palmCount: countPalms(grove),
    health: healthFacts(grove),
    water: {
      soil: farm.soilType,
      topUpPct: farm.topUpPct,
      palms: water.palms,
      farmLitresToday: water.litres.total,
      dailyLitresPerPalm: water.seasons,
    },
    forecastYear: comingSeason(today),
  };
  return fit(figures, {
    varieties: firstOf(varietiesOf(grove), 40),
    namedPalms: firstOf(namedPalmFacts({ grove, entries, harvests, today }, question)),
    workByType: firstOf(lastOfEachWork(entries), 25),
    latestWork: firstOf(entries, 10, (entry) => workFacts(grove, entry)),
    overdueTasks: tasksThatAre('overdue', 10),
    openTasks: tasksThatAre('open', 10),
    doneTasks: tasksThatAre('done', 3),
    people: firstOf(crew.active, 40, ({ name }) => name),
    seasons: firstOf([...seasonsOf(harvests)].reverse(), 5, (season) => seasonFacts(grove, season)),
    forecast: firstOf(forecastOf(harvests, grove, today), 40, ({ variety, kg = null }) => ({
      variety,
      kg,
    })),
  });
}
