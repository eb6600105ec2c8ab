import { warn } from 'firebase-functions/logger';
import { APIError, OpenAI, RateLimitError } from 'openai';
import { ContentFilterFinishReasonError } from 'openai/error';
import { zodResponseFormat } from 'openai/helpers/zod';
import { WAIT_MS } from '../../domain/ai/limits.js';
import { Refusal } from '../../domain/refusal.js';

// Far more than any reply needs, because a model's reasoning counts against it too.
const MOST_TOKENS = 4000;

function reasonFor(error, signal) {
  if (signal.aborted) return 'modelSlow';
  if (error instanceof RateLimitError) return 'modelBusy';
  if (error instanceof ContentFilterFinishReasonError) return 'modelDeclined';
  return error instanceof APIError ? 'modelFailed' : 'modelUnreadable';
}

/** A Model, on any server that speaks the chat-completions protocol with images and JSON schemas. */
export function createChatModel({ url, name, apiKey, timeLimitMs = WAIT_MS.model }) {
  // Someone is waiting, and has a Retry button, so the client does not retry by itself.
  const client = new OpenAI({ baseURL: url, apiKey, maxRetries: 0 });

  async function complete(request) {
    // Unlike the client's own timeout, this also ends a reply that stalls after its headers.
    const signal = AbortSignal.timeout(timeLimitMs);
    try {
      const { choices } = await client.chat.completions.parse(request, { signal });
      return choices[0].message;
    } catch (error) {
      const reason = reasonFor(error, signal);
      // An error's message can quote the key or the user's words.
      warn('The model gave no answer.', { reason, status: error.status, code: error.code });
      throw new Refusal(reason);
    }
  }

  return {
    name,
    async ask({ subject, schema, messages }) {
      const { parsed, refusal } = await complete({
        model: name,
        messages,
        response_format: zodResponseFormat(schema, subject),
        max_completion_tokens: MOST_TOKENS,
      });
      if (refusal) throw new Refusal('modelDeclined');
      if (!parsed) throw new Refusal('modelUnreadable');
      return parsed;
    },
  };
}

/** The Model that the settings name, if they name one. There is no default host. */
export function modelFromSettings({ MODEL_URL, MODEL_NAME, MODEL_API_KEY }) {
  if (!MODEL_URL || !MODEL_NAME) return undefined;
  // The client insists on a key, though a self-hosted server may take none.
  return createChatModel({ url: MODEL_URL, name: MODEL_NAME, apiKey: MODEL_API_KEY || 'none' });
}
