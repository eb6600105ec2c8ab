import { useEffect, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions } from 'react-native';
import { COLOR, RADIUS } from '../constants/theme.js';
import { useServices } from '../hooks/useServices.js';
import { useSyncStatus } from '../hooks/useUser.js';
import { useWords } from '../hooks/useWords.js';
import Banner from './Banner';
import Sheet from './Sheet';
import Touchable from './Touchable';

/** The photo's URI: undefined while it loads, and null if it could not. It is asked for again at each sync. */
function usePhotoUri(path) {
  const { mediaStore } = useServices();
  const syncedAt = useSyncStatus('syncedAt');
  const [uris, setUris] = useState({});
  const isLoaded = Boolean(uris[path]);
  useEffect(() => {
    const keep = (uri) => setUris((others) => ({ ...others, [path]: uri }));
    if (!isLoaded) mediaStore?.get(path).then(keep, () => keep(null));
  }, [mediaStore, path, isLoaded, syncedAt]);
  return mediaStore ? uris[path] : null;
}

/** A photo from MediaStore, which a tap shows whole. */
export default function Photo({ path, label, height = 160 }) {
  const { t } = useWords();
  const uri = usePhotoUri(path);
  const tall = useWindowDimensions().height * 0.7;
  const [enlarged, setEnlarged] = useState(false);
  if (uri === null) return <Banner tone="info" icon="image" message={t('photo.notHere')} />;
  if (!uri) return <ActivityIndicator aria-label={label} color={COLOR.frond} style={{ height }} />;
  return (
    <>
      <Touchable label={t('photo.enlarge')} onPress={() => setEnlarged(true)}>
        <Image source={{ uri }} role="img" aria-label={label} style={[styles.photo, { height }]} />
      </Touchable>
      {enlarged && (
        <Sheet title={label} onClose={() => setEnlarged(false)}>
          <Image
            source={{ uri }}
            role="img"
            aria-label={label}
            resizeMode="contain"
            style={{ height: tall }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADIUS.inner, backgroundColor: COLOR.hairline },
});
