import { useDOMImperativeHandle } from 'expo/dom';
import { useEffect, useEffectEvent, useRef } from 'react';

import { createController } from './controller/createController.js';

/**
 * The page side of the map: the body of a DOM component. Commands come in through `ref.run`, and
 * events go out through `onEvent`. `view` and `label` are read once, when the map opens.
 */
export default function GlCanvas({ ref, loadEngine, view, label, onEvent }) {
  const container = useRef(null);
  const controller = useRef(null);

  const load = useEffectEvent(loadEngine);
  const report = useEffectEvent((event, detail = null) => onEvent(event, detail));
  const start = useEffectEvent(() => ({ view, label, container: container.current }));

  useDOMImperativeHandle(
    ref,
    () => ({ run: (command, detail) => controller.current?.run(command, detail) }),
    [],
  );

  useEffect(() => {
    let isWanted = true;
    load()
      .then((engine) => {
        if (isWanted) controller.current = createController({ engine, report, ...start() });
      })
      .catch((error) => report('failure', error.message));
    return () => {
      isWanted = false;
      controller.current?.close();
      controller.current = null;
    };
  }, []);

  return <div ref={container} dir="ltr" style={FILL} />;
}

const FILL = {
  position: 'absolute',
  inset: 0,
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};
