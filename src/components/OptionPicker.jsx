import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { COLOR, RADIUS, SPACE } from '../constants/theme.js';
import AppText from './AppText';
import DraftSheet from './DraftSheet';
import Icon from './Icon';
import PlatformPicker from './PlatformPicker';
import Row from './Row';
import Touchable from './Touchable';

/**
 * Shows the chosen option over a control that opens the rest. Android's own face follows neither
 * the app's font nor its direction, and iOS's wheel would turn under a thumb that scrolls the form.
 */
export default function OptionPicker(picker) {
  const { label, value, options, onChange } = picker;
  const [isOpen, setIsOpen] = useState(false);
  const shown = options.find((option) => option.value === value) ?? options[0];
  return (
    <>
      {Platform.OS === 'android' ? (
        <PlatformPicker style={StyleSheet.absoluteFill} {...picker} />
      ) : (
        <Touchable
          label={label}
          aria-valuetext={shown?.label}
          disabled={!shown}
          onPress={() => setIsOpen(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row style={styles.face}>
        <AppText style={styles.option}>{shown?.label}</AppText>
        <Icon name="chevron-down" size={20} />
      </Row>
      {isOpen && (
        <DraftSheet
          title={label}
          value={shown?.value}
          onChange={(chosen) => chosen !== value && onChange(chosen)}
          onClose={() => setIsOpen(false)}
        >
          {(draft, setDraft) => <PlatformPicker {...picker} value={draft} onChange={setDraft} />}
        </DraftSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: COLOR.card,
    pointerEvents: 'none',
  },
  option: { flex: 1 },
});
