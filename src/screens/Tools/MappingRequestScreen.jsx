import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { parseCoordinates } from '../../../domain/coordinates.js';
import { centroidOf } from '../../../domain/geometry/measure.js';
import { MAX_NOTE_LENGTH } from '../../../domain/limits.js';
import { countPalms } from '../../../domain/palms/grove.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Field from '../../components/Field';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import UnsavedGuard from '../../components/UnsavedGuard';
import { COLOR } from '../../constants/theme.js';
import { useServices } from '../../hooks/useServices.js';
import { useFarm, useGrove } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import LocationField from './LocationField';
import { requestMessage } from './requestMessage.js';
import SendButtons from './SendButtons';

export default function MappingRequestScreen({ route }) {
  const words = useWords();
  const { t, format } = words;
  const { mappingPhone } = useServices();
  const { farmId, kind } = route.params;
  const { name, boundary } = useFarm(farmId);
  const palms = countPalms(useGrove(farmId));
  const [place, setPlace] = useState('');
  const [note, setNote] = useState('');
  const [handedOver, setHandedOver] = useState(null);

  const position = boundary ? centroidOf(boundary) : parseCoordinates(place);
  const message = requestMessage(words, { kind, name, position, palms, note });
  const addressee = mappingPhone
    ? t('tools.to', { phone: format.leftToRight(mappingPhone) })
    : t('tools.noNumber');
  const footer = (
    <SendButtons
      phone={mappingPhone}
      message={message}
      disabled={!position}
      onDone={setHandedOver}
    />
  );
  return (
    <Screen title={t(`tools.${kind}.title`)} footer={footer}>
      {!boundary && <LocationField value={place} onChange={setPlace} />}
      <Field label={t('tools.message')} hint={addressee}>
        <Card style={styles.message}>
          <AppText selectable>{message}</AppText>
        </Card>
      </Field>
      <TextField
        multiline
        label={t('common.note')}
        hint={t(`tools.${kind}.noteHint`)}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChange={setNote}
      />
      <UnsavedGuard
        when={Boolean(place || note) && message !== handedOver}
        title={t('tools.unsent')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { backgroundColor: COLOR.limeTint },
});
