import { ZOOM } from '../zoom.js';
import { watchGestures } from './gestures.js';
import { styleOf, watchImagery } from './imagery.js';
import { createScene } from './scene.js';
import { createTools } from './tools.js';

// Leaves room for the hint above a farm, and for the buttons and credits below it.
const FIT = { padding: { top: 72, bottom: 124, left: 28, right: 28 }, maxZoom: ZOOM.palm };

function openMap(engine, container, { view, label }) {
  const map = new engine.gl.Map({
    container,
    style: styleOf(engine),
    ...view,
    fitBoundsOptions: FIT,
    minZoom: ZOOM.min,
    maxZoom: ZOOM.max,
    renderWorldCopies: false,
    // North stays up, and two quick taps are two corners.
    dragRotate: false,
    touchPitch: false,
    doubleClickZoom: false,
    locale: { 'Map.Title': label },
    ...engine.options,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

/**
 * Draws a farm and reports touches through `report(event, detail)`. It decides nothing.
 *
 * @param engine `{ gl, imagery, style, options }`: a Mapbox GL compatible library, its raster
 *   source, and whatever else that library needs in the style and the map's options
 */
export function createController({ engine, container, report, ...start }) {
  const map = openMap(engine, container, start);
  let commands;

  // Mapbox follows only the window's size, and the panel below the map changes height.
  const resizer = new ResizeObserver(() => map.resize());
  resizer.observe(container);

  watchImagery(map, engine, (hasImagery) => report('imagery', hasImagery));

  map.once('style.load', () => {
    const scene = createScene(engine.gl, map);
    const tools = createTools(map, scene, report);
    let tool = tools.view;
    watchGestures(map, { onTap: (at) => tool.onTap(at), grabAt: (at) => tool.grabAt(at) });
    commands = {
      ...scene.commands,
      chooseTool: (name) => (tool = tools[name]),
      zoomBy: (steps) => map.zoomTo(map.getZoom() + steps, { duration: 200 }),
      lookAt: (view) =>
        view.bounds ? map.fitBounds(view.bounds, { ...FIT, animate: false }) : map.jumpTo(view),
    };
    report('ready');
  });

  return {
    run(command, detail) {
      commands[command](detail);
    },
    close() {
      resizer.disconnect();
      map.remove();
    },
  };
}
