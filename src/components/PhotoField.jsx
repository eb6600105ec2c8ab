import { useAction } from '../hooks/useAction.js';
import { useLock } from '../hooks/useBarrier.js';
import { useServices } from '../hooks/useServices.js';
import { useWords } from '../hooks/useWords.js';
import Button from './Button';
import Field from './Field';
import Pair from './Pair';
import Photo from './Photo';

/** One optional photo, whose value is its path. Without a MediaStore it is not offered. */
export default function PhotoField({ label, value, onChange }) {
  const { t } = useWords();
  const { photos, mediaStore } = useServices();
  const adding = useAction(async (pick) => {
    const uri = await pick();
    if (uri) await onChange(await mediaStore.save(uri));
  });
  const removing = useAction(() => onChange(null));
  if (useLock()) return value && <Photo path={value} label={label} />;
  if (!mediaStore) return null;

  const galleryKind = adding.error?.code === 'cameraDenied' ? 'main' : 'outline';
  return (
    <Field label={label} error={adding.problem ?? removing.problem}>
      {value ? (
        <>
          <Photo path={value} label={label} />
          <Button
            kind="plainDanger"
            icon="trash-outline"
            label={t('photo.remove')}
            onPress={removing.run}
          />
        </>
      ) : (
        <Pair>
          <Button
            kind="outline"
            icon="camera"
            label={t('photo.camera')}
            busy={adding.busy}
            onPress={() => adding.run(photos.fromCamera)}
          />
          <Button
            kind={galleryKind}
            icon="images"
            label={t('photo.gallery')}
            busy={adding.busy}
            onPress={() => adding.run(photos.fromGallery)}
          />
        </Pair>
      )}
    </Field>
  );
}
