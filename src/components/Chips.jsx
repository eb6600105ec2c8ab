import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../constants/theme.js';
import { centreInRow } from './centreInRow';
import Choice from './Choice';

/** A sideways row of filters, `{ value, label, icon? }`, of which one is chosen and kept in view. */
export default function Chips({ label, options, value, onChange }) {
  const row = useRef(null);
  const chosenChip = useRef(null);
  const place = options.findIndex((option) => option.value === value);
  const centred = useRef(0);
  useEffect(() => {
    if (place >= 0 && place !== centred.current) centreInRow(row.current, chosenChip.current);
    centred.current = place;
  }, [place]);

  return (
    <ScrollView
      ref={row}
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.toTheEdges}
      contentContainerStyle={styles.row}
    >
      {options.map(({ value: own, ...option }) => (
        <Choice
          key={String(own)}
          ref={own === value ? chosenChip : null}
          chosen={own === value}
          onPress={() => onChange(own)}
          style={styles.chip}
          {...option}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toTheEdges: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  chip: {
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.round,
  },
});
