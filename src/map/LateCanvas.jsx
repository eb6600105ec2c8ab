import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Loads a DOM component, and so its GL library, only when a map opens. The component cannot do
 * that itself, because `expo export` renames the chunks of a DOM component without updating its
 * imports. Unlike `React.lazy`, this forgets a failure, so that the user can try again.
 */
export default function LateCanvas({ load, ...props }) {
  const [{ default: Page }, setModule] = useState({});
  const fail = useEffectEvent((error) => props.onEvent('failure', error.message));

  useEffect(() => {
    load().then(setModule, (error) => fail(error));
  }, [load]);

  return Page ? <Page {...props} /> : null;
}
