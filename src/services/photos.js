import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { MINIATURE } from '../../domain/ai/limits.js';
import { MAX_PHOTO_CHARACTERS } from '../../domain/limits.js';
import { Refusal } from '../../domain/refusal.js';

const LONGEST_SIDE = 1280;

/** Only the pixels are encoded again, so the photo's location and other metadata are left behind. */
async function shrink(original, side, characters = MAX_PHOTO_CHARACTERS) {
  const { width, height } = original;
  const size =
    width >= height ? { width: Math.min(width, side) } : { height: Math.min(height, side) };
  const image = await ImageManipulator.manipulate(original.uri).resize(size).renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.7,
    base64: true,
  });
  const uri = `data:image/jpeg;base64,${base64}`;
  return uri.length <= characters ? uri : shrink(original, Math.round(side * 0.75), characters);
}

async function pickWith(launch) {
  try {
    const { canceled, assets } = await launch({ mediaTypes: 'images' });
    return canceled ? null : await shrink(assets[0], LONGEST_SIDE);
  } catch (error) {
    // Up to Android 9 the camera asks for storage too, as it opens.
    const wasDenied = error.code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw new Refusal(wasDenied ? 'cameraDenied' : 'photoUnreadable');
  }
}

/** Each gives a small JPEG as a data URI, or null if the user backed out. */
export const photos = {
  async fromCamera() {
    if (!(await requestCameraPermissionsAsync()).granted) throw new Refusal('cameraDenied');
    return pickWith(launchCameraAsync);
  },
  fromGallery: () => pickWith(launchImageLibraryAsync),
  async miniatureOf(uri) {
    const { width, height } = await ImageManipulator.manipulate(uri).renderAsync();
    return shrink({ uri, width, height }, MINIATURE.side, MINIATURE.characters);
  },
};
