import { standInModel } from '../../dev/model/standInModel.js';
import { answerAsStandIn, completionOf, sendJson, startModel } from '../../dev/model/startModel.js';

export const saying = (message, finishReason) => (response) =>
  sendJson(response, 200, completionOf(message, finishReason));

export const replying = (reply) => saying({ content: JSON.stringify(reply) });

/** The real `model` client, on a server that keeps its `requests` and whose `answer` can be replaced. */
export async function watchedModel() {
  const watch = { requests: [], answer: answerAsStandIn };
  const server = await startModel(0, (response, request, headers) => {
    watch.requests.push(request);
    watch.headers = headers;
    return watch.answer(response, request);
  });
  const { port } = server.address();
  const close = () => server.close().closeAllConnections();
  return Object.assign(watch, { port, model: standInModel(port), close });
}
