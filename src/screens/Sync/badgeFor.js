/** The one thing about sync that most needs saying. */
export function badgeFor({ refused, pending, problem, hasSynced }) {
  if (refused > 0)
    return { key: 'sync.refusedCount', count: refused, icon: 'alert-circle', tone: 'bad' };
  if (problem && problem !== 'unreachable')
    return { key: 'sync.stopped', icon: 'alert-circle', tone: 'bad' };
  if (pending > 0) {
    const icon = problem ? 'cloud-offline' : 'cloud-upload';
    return { key: 'sync.pendingCount', count: pending, icon, tone: 'warning' };
  }
  if (problem) return { key: 'sync.offline', icon: 'cloud-offline', tone: 'onBar' };
  if (!hasSynced) return { key: 'sync.checking', icon: 'sync', tone: 'onBar' };
  return { key: 'sync.synced', icon: 'cloud-done', tone: 'onBar' };
}
