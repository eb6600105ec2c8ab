import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { listen } from '../stack/command.js';
import { assistant } from './assistant.js';
import { diagnosis, identification } from './lookAtPhotos.js';

const SUBJECTS = { identification, diagnosis, assistant };

export const sendJson = (response, status, body) =>
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));

export const completionOf = (message, finishReason = 'stop') => ({
  id: `chatcmpl-${randomUUID()}`,
  object: 'chat.completion',
  created: Math.floor(Date.now() / 1000),
  model: 'stand-in',
  choices: [
    {
      index: 0,
      finish_reason: finishReason,
      message: { role: 'assistant', content: null, refusal: null, ...message },
    },
  ],
});

/** Answers one chat-completions request from its colours and phrases. It understands nothing. */
export function answerAsStandIn(response, request) {
  const reply = SUBJECTS[request.response_format.json_schema.name](request);
  sendJson(response, 200, completionOf({ content: JSON.stringify(reply) }));
}

/** A chat-completions server on loopback. `answer(response, request)` gets each request's JSON. */
export async function startModel(port, answer = answerAsStandIn) {
  const server = createServer(async (request, response) => {
    const refuse = (status, message) =>
      sendJson(response, status, { error: { type: 'invalid_request_error', message } });
    if (request.url !== '/v1/chat/completions') return refuse(404, 'Unknown path.');
    try {
      await answer(response, await json(request), request.headers);
    } catch (error) {
      refuse(400, error.message);
    }
  });
  await listen(server, port);
  return server;
}
