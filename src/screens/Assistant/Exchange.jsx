import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { COLOR, RADIUS, SHADOW, SPACE } from '../../constants/theme.js';
import { useWords } from '../../hooks/useWords.js';
import ConfirmCard from './ConfirmCard';
import OpenCard from './OpenCard';
import { useChatWords } from './useChatWords.js';

/** A question and what came of it. A reply is plain text, with no links or markup. */
export default function Exchange({ exchange, records, isAsking, mayResend, onResend }) {
  const { t, explain, format } = useWords();
  const { textOf } = useChatWords(records);
  const { id, question, reply, card, problem = { code: 'interrupted' } } = exchange;
  const resend = (
    <Button
      kind="outline"
      icon="refresh"
      label={t('assistant.resend')}
      disabled={!mayResend}
      onPress={onResend}
    />
  );
  return (
    <View aria-live="polite" style={styles.exchange}>
      <View style={[styles.bubble, styles.question]}>
        <AppText selectable color={COLOR.card}>
          {question}
        </AppText>
      </View>
      {reply && (
        <View style={[styles.bubble, styles.answer]}>
          <AppText selectable>{textOf(exchange)}</AppText>
          <AppText variant="caption">
            {t('analysis.model', { name: format.isolate(reply.model) })}
          </AppText>
        </View>
      )}
      {card && <ConfirmCard id={id} card={card} records={records} resend={resend} />}
      {reply?.screen && <OpenCard farmId={records.farm.id} screen={reply.screen} />}
      {!reply && isAsking && (
        <Row style={[styles.bubble, styles.answer]}>
          <ActivityIndicator color={COLOR.frond} aria-hidden />
          <AppText variant="detail">{t('assistant.thinking')}</AppText>
        </Row>
      )}
      {!reply && !isAsking && (
        <>
          <Banner message={explain(problem)} />
          {resend}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: SPACE.sm },
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.sheet,
  },
  question: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: SPACE.xs,
    backgroundColor: COLOR.frond,
  },
  answer: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: SPACE.xs,
    backgroundColor: COLOR.card,
    ...SHADOW.card,
  },
});
