export const startHistory = (present) => ({ past: [], present, future: [] });

export const record = ({ past, present }, next) => ({
  past: [...past, present],
  present: next,
  future: [],
});

export function undo(history) {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redo(history) {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
