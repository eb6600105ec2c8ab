const LOCK = 'sinwan';

/** Two tabs must not share one outbox. Calls `onWait` if another tab has to close first. */
export function becomeSoleInstance(onWait) {
  return new Promise((resolve) => {
    const holdUntilClosed = () => new Promise(() => resolve());
    navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return holdUntilClosed();
      onWait();
      return navigator.locks.request(LOCK, holdUntilClosed);
    });
  });
}
