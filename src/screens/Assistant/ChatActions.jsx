import { useState } from 'react';
import BarButton from '../../components/BarButton';
import ConfirmSheet from '../../components/ConfirmSheet';
import Sheet from '../../components/Sheet';
import { useUser } from '../../hooks/useUser.js';
import { useWords } from '../../hooks/useWords.js';
import Suggestions from './Suggestions';

export default function ChatActions({ farmId, mayAsk, onAsk }) {
  const { t } = useWords();
  const { chats } = useUser();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  function ask(question) {
    close();
    onAsk(question);
  }

  return (
    <>
      <BarButton
        icon="bulb-outline"
        label={t('assistant.suggestions')}
        disabled={!mayAsk}
        onPress={() => setSheet('suggestions')}
      />
      <BarButton
        icon="trash-outline"
        label={t('assistant.clear')}
        onPress={() => setSheet('clear')}
      />
      {sheet === 'suggestions' && (
        <Sheet title={t('assistant.suggestions')} onClose={close}>
          <Suggestions onAsk={ask} />
        </Sheet>
      )}
      {sheet === 'clear' && (
        <ConfirmSheet
          title={t('assistant.clear')}
          message={t('assistant.clearMessage')}
          confirmLabel={t('common.clear')}
          onConfirm={() => chats.clear(farmId)}
          onClose={close}
        />
      )}
    </>
  );
}
