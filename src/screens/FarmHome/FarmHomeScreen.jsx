import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import { useFarm, useIsOwner } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import SyncBadge from '../Sync/SyncBadge';
import MapCard from './MapCard';

export default function FarmHomeScreen({ navigation, route }) {
  const { t } = useWords();
  const { farmId } = route.params;
  const farm = useFarm(farmId);
  const isOwner = useIsOwner();
  const open = (name) => navigation.navigate(name, { farmId });

  return (
    <Screen title={farm.name} actions={<SyncBadge />}>
      <MapCard farm={farm} />
      {isOwner && (
        <Card flush>
          <ListRow
            icon="create"
            title={t('farms.details')}
            details={[t('farms.detailsHint')]}
            onPress={() => open('FarmEditor')}
          />
          {farm.boundary && (
            <ListRow
              parted
              icon="map"
              title={t('home.editMap')}
              details={[t('home.editMapHint')]}
              onPress={() => open('MapDraw')}
            />
          )}
        </Card>
      )}
    </Screen>
  );
}
