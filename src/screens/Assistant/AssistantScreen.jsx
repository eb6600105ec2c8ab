import { useRef } from 'react';
import { useStore } from 'zustand';
import { latestTurns } from '../../../domain/assistant/limits.js';
import Banner from '../../components/Banner';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useAction } from '../../hooks/useAction.js';
import { useBarrier } from '../../hooks/useBarrier.js';
import { useSelector, useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import { selectChat } from '../../store/chatSelectors.js';
import RenewalNotice from '../Subscription/RenewalNotice';
import ChatActions from './ChatActions';
import Composer from './Composer';
import Exchange from './Exchange';
import Suggestions from './Suggestions';
import { useChatWords } from './useChatWords.js';
import { useFarmRecords } from './useFarmRecords.js';

export default function AssistantScreen({ route }) {
  const { t, language } = useWords();
  const { chats } = useUser();
  const { farmId } = route.params;
  const records = useFarmRecords(farmId);
  const { turnOf } = useChatWords(records);
  const chat = useSelector(selectChat, farmId);
  const asking = useStore(chats);
  const barrier = useBarrier();
  const page = useRef(null);

  const sending = useAction((exchange, onKept) => {
    const history = latestTurns(chat.filter(({ reply }) => reply).map(turnOf));
    return chats.send(exchange, { records, language, history }, onKept);
  });
  const ask = (question, onKept) => sending.run({ question }, onKept);
  const mayAsk = !sending.busy && !barrier;
  const hasBegun = chat.length > 0;

  return (
    <Screen
      bare
      title={t('assistant.title')}
      actions={hasBegun && <ChatActions farmId={farmId} mayAsk={mayAsk} onAsk={ask} />}
      footer={
        barrier ? (
          <RenewalNotice />
        ) : (
          <Composer farmId={farmId} busy={sending.busy} problem={sending.problem} onSend={ask} />
        )
      }
    >
      <Page
        ref={page}
        onContentSizeChange={() => hasBegun && page.current?.scrollToEnd({ animated: false })}
      >
        <Banner tone="brand" icon="chatbubbles" message={t('assistant.intro')} />
        {!hasBegun && !barrier && (
          <Section title={t('assistant.suggestions')}>
            <Suggestions onAsk={ask} />
          </Section>
        )}
        {chat.map((exchange) => (
          <Exchange
            key={exchange.id}
            exchange={exchange}
            records={records}
            isAsking={asking[exchange.id]}
            mayResend={mayAsk}
            onResend={() => sending.run(exchange)}
          />
        ))}
      </Page>
    </Screen>
  );
}
