import { varietiesOf } from '../../../domain/palms/grove.js';
import Row from '../../components/Row';
import Tile from '../../components/Tile';
import { useRecords, useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';

export default function PalmTiles({ farmId, onOpen }) {
  const { t } = useWords();
  const varieties = varietiesOf(useGrove(farmId));
  const entries = useRecords(farmId, 'workEntries');
  const named = varieties.filter((row) => row.variety).length;
  const unnamed = varieties.find((row) => !row.variety)?.total;
  return (
    <Row align="stretch">
      <Tile
        narrow
        icon="palm"
        title={t('palms.title')}
        fact={t('home.varieties', { count: named })}
        onPress={() => onOpen('PalmList')}
      />
      <Tile
        narrow
        icon="hammer"
        title={t('work.title')}
        fact={t('home.entries', { count: entries.length })}
        onPress={() => onOpen('WorkLog')}
      />
      <Tile
        narrow
        icon="layers"
        title={t('bulk.title')}
        fact={unnamed ? t('home.unnamed', { count: unnamed }) : t('home.manyAtOnce')}
        onPress={() => onOpen('BulkUpdate')}
      />
    </Row>
  );
}
