export const clock = {
  now: () => Date.now(),

  /** Returns a function that cancels the wait. */
  after(milliseconds, action) {
    const timer = setTimeout(action, milliseconds);
    return () => clearTimeout(timer);
  },
};
