import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { idOfHit } from '../../../domain/palms/scan.js';
import Offstage from '../../components/Offstage';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { SPACE } from '../../constants/theme.js';
import { useFarm } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import PalmHits from '../Palms/PalmHits';
import { usePalmSearch } from '../Palms/usePalmSearch.js';
import SyncBadge from '../Sync/SyncBadge';
import Overview from './Overview';

const ROWS_ABOVE_KEYBOARD = 4;

export default function FarmHomeScreen({ navigation, route }) {
  const { t } = useWords();
  const { farmId } = route.params;
  const farm = useFarm(farmId);
  const [query, setQuery] = useState('');
  const hits = usePalmSearch(farmId, query);
  const list = useRef(null);

  function search(text) {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery(text);
  }

  function openOnlyHit() {
    if (hits?.length === 1) navigation.navigate('PalmDetail', { farmId, palmId: idOfHit(hits[0]) });
  }

  return (
    <Screen bare title={farm.name} actions={<SyncBadge />}>
      {farm.boundary && (
        <View style={styles.search}>
          <SearchField
            label={t('home.search')}
            value={query}
            onChange={search}
            onSubmitEditing={openOnlyHit}
          />
        </View>
      )}
      <View style={styles.body}>
        <Offstage hidden={Boolean(hits)}>
          <Overview farm={farm} />
        </Offstage>
        {hits && (
          <PalmHits
            ref={list}
            farmId={farmId}
            hits={hits}
            initialNumToRender={ROWS_ABOVE_KEYBOARD}
            emptyMessage={t('home.searchHint')}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  search: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
