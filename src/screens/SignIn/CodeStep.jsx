import { useState } from 'react';
import { View } from 'react-native';
import { Refusal } from '../../../domain/refusal.js';
import { toPlainText } from '../../../domain/text.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import NumberField from '../../components/NumberField';
import { useAction } from '../../hooks/useAction.js';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { useSession } from '../../hooks/useSession.js';
import { useWords } from '../../hooks/useWords.js';
import StepHeading from './StepHeading';

const CODE_LENGTH = 6;

const digitsOf = (text) => toPlainText(text).replace(/\D/g, '');
const isComplete = (text) => digitsOf(text).length === CODE_LENGTH;

export default function CodeStep({ address, onResend, onChangeAddress }) {
  const { t, format } = useWords();
  const session = useSession();
  const [typed, setTyped] = useState('');
  useAndroidBack(true, onChangeAddress);

  const verifying = useAction((text = typed) => {
    if (!isComplete(text)) throw new Refusal('codeIncomplete');
    return session.signIn(address, digitsOf(text));
  });
  const resending = useAction(async () => {
    await onResend(address);
    type('');
  });

  function type(text) {
    setTyped(text);
    verifying.reset();
    if (isComplete(text)) verifying.run(text);
  }

  const label = t(verifying.error?.code === 'unreachable' ? 'common.retry' : 'signIn.verify');
  return (
    <>
      <StepHeading
        title={t('signIn.enterCode')}
        message={t('signIn.sentTo', { address: format.leftToRight(address) })}
      />
      <NumberField
        whole
        autoFocus
        label={t('signIn.code')}
        autoComplete="one-time-code"
        value={typed}
        error={verifying.problem}
        onChange={type}
      />
      <Button label={label} busy={verifying.busy} onPress={verifying.run} />
      <View>
        <Banner message={resending.problem} />
        <Banner tone="good" message={resending.done && t('signIn.resent')} />
        <Button
          kind="plain"
          label={t('signIn.resend')}
          busy={resending.busy}
          onPress={resending.run}
        />
        <Button kind="plain" label={t('signIn.changeAddress')} onPress={onChangeAddress} />
      </View>
    </>
  );
}
