import { dayOf, daysAt } from '../../domain/days.js';
import { holderOf } from '../../domain/feeds.js';
import { memoize } from '../../domain/memoize.js';
import {
  assigneeAlerts,
  expiryWarnings,
  oldestNewsDay,
  overseerAlerts,
} from '../../domain/team/alerts.js';
import { recordsIn, selectRecord } from './selectors.js';
import { selectPeople, selectPerson } from './teamSelectors.js';

/** Makes a selector of the alerts that hold for an account at one moment: recent ones and those to come. */
export function alertsSelector(account, now) {
  const [today, todayIn] = [dayOf(now), daysAt(now)];
  const oldest = oldestNewsDay(today);
  const isNews = ({ day }) => day >= oldest;

  const aboutTasks = memoize((tasks) =>
    tasks.flatMap((task) => overseerAlerts(task, account)).filter(isNews),
  );
  const aboutPerson = memoize(({ member, documents, assignments }) => [
    ...documents.flatMap((document) =>
      expiryWarnings(document, today).map((warning) => ({
        ...warning,
        document,
        memberId: member.id,
        name: member.name,
      })),
    ),
    ...assignments.flatMap((task) =>
      assigneeAlerts(task, todayIn)
        .filter(isNews)
        .map((alert) => ({ ...alert, farmId: task.farmId, name: task.farmName })),
    ),
  ]);

  const alertsIn = memoize((feeds) => {
    const nameOf = (feedId, memberId) =>
      (
        selectPerson({ feeds }, memberId)?.member ??
        selectRecord({ feeds }, feedId, 'colleagues', memberId)
      )?.name;
    const onFarms = Object.entries(feeds).flatMap(([feedId, feed]) =>
      aboutTasks(recordsIn(feed, 'tasks')).map((alert) => ({
        ...alert,
        farmId: holderOf(feedId),
        name: nameOf(feedId, alert.task.assigneeId),
      })),
    );
    const present = selectPeople({ feeds }).filter(({ member }) => !member.archived);
    return [...present.flatMap(aboutPerson), ...onFarms].sort((a, b) => (a.day < b.day ? -1 : 1));
  });
  return (state) => alertsIn(state.feeds);
}
