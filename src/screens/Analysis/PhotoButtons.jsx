import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Pair from '../../components/Pair';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useWords } from '../../hooks/useWords.js';

/** The camera is the main action, until it is denied. */
export default function PhotoButtons({ onPhoto }) {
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
          kind={isDenied ? 'outline' : 'main'}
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
