import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_QUESTION_LENGTH } from '../../../domain/assistant/limits.js';
import Banner from '../../components/Banner';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import TextBox from '../../components/TextBox';
import { showToast } from '../../components/toast.js';
import { COLOR, RADIUS, SPACE } from '../../constants/theme.js';
import { useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { useDictation } from './useDictation.js';

const rowsFor = (text) => Math.min(3, text.split('\n').length + Math.floor(text.length / 21));

/** Text that is still there when the user comes back to the screen, or to the app. */
function useUnsentText(name) {
  const { store } = useUser();
  const [text, setText] = useState(store.getState().drafts[name] ?? '');
  useEffect(() => {
    store.saveDraft(name, text || null).catch(() => {});
  }, [store, name, text]);
  return [text, setText];
}

/** `onSend(question, onKept)` empties the box by calling `onKept`. Speech only ever fills it. */
export default function Composer({ farmId, busy, problem, onSend }) {
  const { t, explain } = useWords();
  const dictation = useDictation();
  const [text, setText] = useUnsentText(`questions/${farmId}`);
  const question = text.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;

  function type(typed) {
    dictation.reset();
    setText(typed);
  }

  return (
    <>
      <Banner
        message={isTooLong ? explain({ code: 'tooLong', max: MAX_QUESTION_LENGTH }) : problem}
      />
      <Banner tone="warning" icon="mic-off" message={dictation.problem} />
      <Banner tone="brand" icon="mic" message={dictation.isListening && t('assistant.listening')} />
      <Row gap={SPACE.sm} align="flex-end">
        <TextBox
          multiline
          rows={rowsFor(text)}
          invalid={isTooLong}
          boxStyle={styles.box}
          style={styles.input}
          label={t('assistant.message')}
          placeholder={t('assistant.message')}
          value={text}
          onChange={type}
        />
        {dictation.isAvailable && (
          <IconButton
            icon="mic"
            label={t('assistant.holdToTalk')}
            color={dictation.isListening ? COLOR.card : COLOR.forest}
            style={[styles.round, dictation.isListening && styles.listening]}
            delayLongPress={150}
            onPress={() => showToast(t('assistant.holdToTalk'), 'mic')}
            onLongPress={() => dictation.start((words) => setText(`${question} ${words}`.trim()))}
            onPressOut={dictation.stop}
          />
        )}
        <IconButton
          icon="send"
          label={t('assistant.send')}
          color={COLOR.forest}
          style={[styles.round, styles.send]}
          disabled={!question || isTooLong || busy || dictation.isListening}
          onPress={() => onSend(question, () => setText(''))}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  input: { minHeight: 50 },
  round: { width: 52, height: 52, borderRadius: RADIUS.round, backgroundColor: COLOR.limeTint },
  listening: { backgroundColor: COLOR.danger },
  send: { backgroundColor: COLOR.lime },
});
