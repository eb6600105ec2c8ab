import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { I18nManager, Platform, StyleSheet, View } from 'react-native';
import { COLOR, TARGET } from '../constants/theme.js';
import { useWords } from '../hooks/useWords.js';
import Field, { inputBox } from './Field';
import IconButton from './IconButton';

/** A whole number from 0 to `max`: a slider to get near it, and a button at each end to be exact. */
export default function SliderField({ label, valueText, hint, error, max, value, onChange }) {
  const { t, isRtl } = useWords();
  const valueAtTouch = useRef(value);
  const [scrolls, setScrolls] = useState(0);

  // In a browser the slider holds on to a finger that is scrolling the page, so a fresh one replaces it.
  function letGo() {
    onChange(valueAtTouch.current);
    setScrolls(scrolls + 1);
  }

  return (
    <Field label={`${label}: ${valueText}`} hint={hint} error={error}>
      <View style={inputBox(error)}>
        <IconButton
          icon="remove"
          label={t('common.less')}
          disabled={value <= 0}
          onPress={() => onChange(Math.ceil(value) - 1)}
        />
        <Slider
          key={scrolls}
          aria-label={label}
          accessibilityLabel={label}
          aria-valuemin={0}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          // Only Android's follows the layout. A browser mirrors the track but not the pointer, and
          // iOS goes by the phone's own language.
          inverted={Platform.select({ web: isRtl, ios: isRtl !== I18nManager.isRTL })}
          tapToSeek
          step={1}
          maximumValue={max}
          value={value}
          onValueChange={onChange}
          onSlidingStart={() => (valueAtTouch.current = value)}
          onPointerCancel={Platform.OS === 'web' ? letGo : undefined}
          minimumTrackTintColor={COLOR.frond}
          maximumTrackTintColor={COLOR.outline}
          thumbTintColor={COLOR.forest}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label={t('common.more')}
          disabled={value >= max}
          onPress={() => onChange(Math.floor(value) + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TARGET, ...Platform.select({ web: { touchAction: 'pan-y' } }) },
});
