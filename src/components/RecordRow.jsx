import { TONE } from '../constants/theme.js';
import { useSelector } from '../hooks/useUser.js';
import { useWords } from '../hooks/useWords.js';
import { selectRefusal, selectUploadStatus } from '../store/selectors.js';
import AppText from './AppText';
import ListRow from './ListRow';
import Row from './Row';
import UploadPill from './UploadPill';

/** A ListRow that shows when its record is still to upload, or why a change to it was refused. */
export default function RecordRow({ recordId, children, ...row }) {
  const { explain } = useWords();
  const status = useSelector(selectUploadStatus, recordId);
  const code = useSelector(selectRefusal, recordId);
  return (
    <ListRow {...row}>
      {children}
      {status && (
        <Row>
          <UploadPill status={status} />
        </Row>
      )}
      {code && (
        <AppText variant="detail" color={TONE.bad.ink}>
          {explain({ code })}
        </AppText>
      )}
    </ListRow>
  );
}
