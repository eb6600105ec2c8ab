import { useEffect, useState } from 'react';
import { useServices } from './useServices.js';
import { useSyncStatus } from './useUser.js';

/** The photo's URI: undefined while it loads, and null if it could not. It is asked for again at each sync. */
export function usePhotoUri(path) {
  const { mediaStore } = useServices();
  const syncedAt = useSyncStatus('syncedAt');
  const [uris, setUris] = useState({});
  const isWanted = Boolean(path) && !uris[path];
  useEffect(() => {
    const keep = (uri) => setUris((others) => ({ ...others, [path]: uri }));
    if (isWanted) mediaStore?.get(path).then(keep, () => keep(null));
  }, [mediaStore, path, isWanted, syncedAt]);
  return mediaStore && path ? uris[path] : null;
}
