import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions } from 'react-native';
import { COLOR, RADIUS } from '../constants/theme.js';
import { usePhotoUri } from '../hooks/usePhotoUri.js';
import { useWords } from '../hooks/useWords.js';
import Banner from './Banner';
import Sheet from './Sheet';
import Touchable from './Touchable';

/** A photo from MediaStore, or one whose URI is `atHand`, which a tap shows whole. */
export default function Photo({ path, atHand, label, height = 160 }) {
  const { t } = useWords();
  const stored = usePhotoUri(path);
  const uri = atHand ?? stored;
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
