import { useAction } from '../hooks/useAction.js';
import { useServices } from '../hooks/useServices.js';
import { useWords } from '../hooks/useWords.js';
import Banner from './Banner';
import Button from './Button';
import Pair from './Pair';

/** The camera is a button of this `kind`. Once it is denied, the gallery becomes the main action. */
export default function PhotoButtons({ kind = 'outline', onPhoto }) {
  const { t } = useWords();
  const { photos } = useServices();
  const taking = useAction(async (pick) => {
    const uri = await pick();
    if (uri) await onPhoto(uri);
  });
  const isDenied = taking.error?.code === 'cameraDenied';
  return (
    <>
      <Banner message={taking.problem} />
      <Pair>
        <Button
          kind={isDenied ? 'outline' : kind}
          icon="camera"
          label={t('photo.camera')}
          busy={taking.busy}
          onPress={() => taking.run(photos.fromCamera)}
        />
        <Button
          kind={isDenied ? 'main' : 'outline'}
          icon="images"
          label={t('photo.gallery')}
          busy={taking.busy}
          onPress={() => taking.run(photos.fromGallery)}
        />
      </Pair>
    </>
  );
}
