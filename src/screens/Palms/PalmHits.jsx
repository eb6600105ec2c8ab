import { idOfHit } from '../../../domain/palms/scan.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import { useWords } from '../../hooks/useWords.js';
import PalmRow from './PalmRow';
import { usePreloadedPalm } from './usePreloadedPalm.js';

export default function PalmHits({ farmId, hits, header, emptyMessage, ...list }) {
  const { t } = useWords();
  usePreloadedPalm(farmId, hits[0] && idOfHit(hits[0]));
  return (
    <List
      items={hits}
      keyExtractor={idOfHit}
      header={
        <>
          {header}
          {hits.length > 0 && (
            <AppText variant="detail">{t('common.palmCount', { count: hits.length })}</AppText>
          )}
        </>
      }
      renderItem={(hit) => (
        <Card flush>
          <PalmRow farmId={farmId} hit={hit} />
        </Card>
      )}
      empty={<EmptyState icon="search" title={t('palms.noneFound')} message={emptyMessage} />}
      {...list}
    />
  );
}
