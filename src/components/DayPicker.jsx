import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { dateOf, dayOf } from '../../domain/days.js';
import { COLOR } from '../constants/theme.js';
import { useToday } from '../hooks/useToday.js';
import { useWords } from '../hooks/useWords.js';
import { LANGUAGES } from '../i18n/languages.js';
import Sheet from './Sheet';
import Touchable from './Touchable';

/** Covers its parent. Android's picker is a dialog of its own; iOS's needs a sheet around it. */
export default function DayPicker({ label, value, latest, onChange }) {
  const { language } = useWords();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  function choose(_event, date) {
    close();
    onChange(dayOf(date));
  }

  const picker = {
    value: dateOf(value || today),
    maximumDate: latest && dateOf(latest),
    onValueChange: choose,
  };
  return (
    <>
      <Touchable label={label} onPress={() => setOpen(true)} style={StyleSheet.absoluteFill} />
      {open && Platform.OS === 'android' && <DateTimePicker onDismiss={close} {...picker} />}
      {open && Platform.OS === 'ios' && (
        <Sheet title={label} onClose={close}>
          <DateTimePicker
            display="inline"
            themeVariant="light"
            accentColor={COLOR.frond}
            locale={LANGUAGES[language].locale}
            {...picker}
          />
        </Sheet>
      )}
    </>
  );
}
