import { useAction } from '../hooks/useAction.js';
import { useLock } from '../hooks/useBarrier.js';
import { useServices } from '../hooks/useServices.js';
import { useWords } from '../hooks/useWords.js';
import Button from './Button';
import Field from './Field';
import Photo from './Photo';
import PhotoButtons from './PhotoButtons';

/** One optional photo, whose value is its path. Without a MediaStore it is not offered. */
export default function PhotoField({ label, value, onChange }) {
  const { t } = useWords();
  const { mediaStore } = useServices();
  const removing = useAction(() => onChange(null));
  if (useLock()) return value && <Photo path={value} label={label} />;
  if (!mediaStore) return null;

  return (
    <Field label={label} error={removing.problem}>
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
        <PhotoButtons onPhoto={async (uri) => onChange(await mediaStore.save(uri))} />
      )}
    </Field>
  );
}
