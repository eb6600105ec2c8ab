import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseCoordinates } from '../../../domain/coordinates.js';
import { GROWING_REGIONS } from '../../../domain/growingRegions.js';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';
import { viewAt } from '../../map/views.js';
import { ZOOM } from '../../map/zoom.js';

/** Ways to bring the map to a farm without the phone's location. */
export default function PlaceSheet({ farmName, reason, onChoose, onClose }) {
  const { t, format } = useWords();
  const [pasted, setPasted] = useState('');
  const [isUnreadable, setIsUnreadable] = useState(false);

  function type(text) {
    setPasted(text);
    setIsUnreadable(false);
  }

  function goToPasted() {
    const position = parseCoordinates(pasted);
    if (position) onChoose(viewAt(position, ZOOM.farm));
    else setIsUnreadable(true);
  }

  const footer = pasted ? (
    <Button icon="navigate" label={t('map.place.go')} onPress={goToPasted} />
  ) : (
    <Button kind="outline" icon="move" label={t('map.place.byHand')} onPress={onClose} />
  );

  return (
    <Sheet
      title={t('map.place.title', { name: format.isolate(farmName) })}
      subtitle={t(`map.place.reasons.${reason}`)}
      footer={footer}
      onClose={onClose}
    >
      <TextField
        ltr
        label={t('map.place.coordinates')}
        placeholder="25.41, 49.66"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={pasted}
        error={isUnreadable && t('map.place.unreadable')}
        onChange={type}
        onSubmitEditing={goToPasted}
      />
      <Section title={t('map.place.regions')}>
        <View>
          {GROWING_REGIONS.map((region, index) => (
            <ListRow
              key={region.id}
              icon="palm"
              title={t(`map.regions.${region.id}`)}
              details={[t(`map.countries.${region.country}`)]}
              parted={index > 0}
              style={styles.region}
              onPress={() => onChoose(viewAt(region, ZOOM.region))}
            />
          ))}
        </View>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  region: { paddingHorizontal: 0, paddingVertical: SPACE.sm },
});
