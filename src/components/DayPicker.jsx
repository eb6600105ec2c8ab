import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { dateOf, dayOf } from '../../domain/days.js';
import { COLOR } from '../constants/theme.js';
import { useToday } from '../hooks/useToday.js';
import { useWords } from '../hooks/useWords.js';
import { LANGUAGES } from '../i18n/languages.js';
import DraftSheet from './DraftSheet';
import Touchable from './Touchable';

/** Covers its parent. Android's picker is a dialog of its own; iOS's needs a sheet around it. */
export default function DayPicker({ label, value, latest, onChange }) {
  const { language, format } = useWords();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const date = dateOf(value || today);
  const maximumDate = latest ? dateOf(latest) : undefined;
  const choose = (chosen) => onChange(dayOf(chosen));

  // Drawn as a component, the dialog would jump back to `date` whenever the screen renders.
  const openDialog = () =>
    DateTimePickerAndroid.open({
      value: date,
      maximumDate,
      onValueChange: (_event, chosen) => choose(chosen),
    });

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={value ? format.day(value) : undefined}
        onPress={Platform.OS === 'android' ? openDialog : () => setIsOpen(true)}
        style={StyleSheet.absoluteFill}
      />
      {isOpen && (
        <DraftSheet title={label} value={date} onChange={choose} onClose={() => setIsOpen(false)}>
          {(draft, setDraft) => (
            <DateTimePicker
              display="inline"
              accentColor={COLOR.frond}
              locale={LANGUAGES[language].locale}
              value={draft}
              maximumDate={maximumDate}
              onValueChange={(_event, chosen) => setDraft(chosen)}
              style={styles.calendar}
            />
          )}
        </DraftSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
