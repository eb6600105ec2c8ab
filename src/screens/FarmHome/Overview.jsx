import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import ListRow from '../../components/ListRow';
import Page from '../../components/Page';
import RowsCard from '../../components/RowsCard';
import { useIsOwner } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import RepeatedNumbers from '../Palms/RepeatedNumbers';
import FeatureTiles from './FeatureTiles';
import MapCard from './MapCard';
import PalmTiles from './PalmTiles';

export default memo(function Overview({ farm }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const open = (route) => navigation.navigate(route, { farmId: farm.id });
  return (
    <Page>
      {isOwner && <RepeatedNumbers farmId={farm.id} />}
      <MapCard farm={farm} />
      {farm.boundary && <PalmTiles farmId={farm.id} onOpen={open} />}
      <FeatureTiles farmId={farm.id} onOpen={open} />
      {isOwner && (
        <RowsCard>
          <ListRow
            icon="create"
            title={t('farms.details')}
            details={[t('farms.detailsHint')]}
            onPress={() => open('FarmEditor')}
          />
          {farm.boundary && (
            <ListRow
              icon="map"
              title={t('home.editMap')}
              details={[t('home.editMapHint')]}
              onPress={() => open('MapDraw')}
            />
          )}
        </RowsCard>
      )}
    </Page>
  );
});
