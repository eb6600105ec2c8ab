import { IS_DOM, useDOMImperativeHandle } from 'expo/dom';
import { useEffect, useEffectEvent, useRef } from 'react';

import { PANEL_OVERLAP } from '../constants/mapTheme.js';
import { createController } from './controller/createController.js';

/**
 * The page side of the map: the body of a DOM component. Commands come in through `ref.run`, and
 * events go out through `onEvent`. The other props are read once, when the map opens.
 */
export default function GlCanvas({ ref, engine, view, label, onEvent }) {
  const container = useRef(null);
  const controller = useRef(null);

  const report = useEffectEvent((event, detail = null) => onEvent(event, detail));
  const open = useEffectEvent(() => {
    try {
      const setup = { engine, view, label, container: container.current, report };
      controller.current = createController(setup);
    } catch (error) {
      report('failure', error.message);
    }
  });

  useDOMImperativeHandle(
    ref,
    () => ({ run: (command, detail) => controller.current?.run(command, detail) }),
    [],
  );

  useEffect(() => {
    open();
    return () => {
      controller.current?.close();
      controller.current = null;
    };
  }, []);

  // A phone's web view would show a credit's link in place of the map, or not at all.
  function handOverLink(click) {
    const link = click.target.closest('a[href]');
    if (!IS_DOM || !link) return;
    click.preventDefault();
    onEvent('link', link.href);
  }

  return (
    <>
      <style>{RAISED_CREDITS}</style>
      <div ref={container} dir="ltr" style={FILL} onClickCapture={handOverLink} />
    </>
  );
}

const RAISED_CREDITS = `div[class*='gl-ctrl-bottom'] { bottom: ${PANEL_OVERLAP}px }`;

const FILL = {
  // On a phone the map has a page to itself, whose root has no height to fill.
  position: IS_DOM ? 'fixed' : 'absolute',
  inset: 0,
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};
