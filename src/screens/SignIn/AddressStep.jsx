import { parseAddress } from '../../../domain/address.js';
import { Refusal } from '../../../domain/refusal.js';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useWords } from '../../hooks/useWords.js';
import StepHeading from './StepHeading';

const WORTH_RETRYING = ['unreachable', 'sendFailed', 'tooManyRequests'];

export default function AddressStep({ typed, onType, onSend }) {
  const { t } = useWords();
  const { country } = useServices();
  const sending = useAction(() => {
    const { value, problem } = parseAddress(typed, country);
    if (problem) throw new Refusal(problem);
    return onSend(value);
  });

  function type(text) {
    onType(text);
    sending.reset();
  }

  const label = t(WORTH_RETRYING.includes(sending.error?.code) ? 'common.retry' : 'signIn.send');
  return (
    <>
      <StepHeading title={t('signIn.welcome')} message={t('signIn.intro')} />
      <TextField
        ltr
        label={t('signIn.address')}
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        value={typed}
        error={sending.problem}
        onChange={type}
        onSubmitEditing={sending.run}
      />
      <Button label={label} busy={sending.busy} onPress={sending.run} />
    </>
  );
}
