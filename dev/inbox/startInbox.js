import { createServer } from 'node:http';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import serveFiles from 'serve-handler';
import { SMTPServer } from 'smtp-server';
import { urlOf } from '../stack/addresses.js';
import { listen } from '../stack/command.js';
import { inProject } from '../stack/paths.js';
import { SMS_GATEWAY } from './senders.js';

const PAGE = inProject('dev/inbox/page');
// Not every computer has a font with Urdu's letters.
const FONT = inProject('node_modules/@expo-google-fonts/noto-sans-arabic/400Regular');

function createMailServer(messages) {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(async (stream, { envelope }) => {
      const { subject = '', text = '' } = await simpleParser(stream);
      for (const { address } of envelope.rcptTo) {
        messages.unshift({
          kind: address.endsWith(SMS_GATEWAY) ? 'text' : 'mail',
          to: address.replace(SMS_GATEWAY, ''),
          subject,
          text: text.trim(),
          receivedAt: Date.now(),
        });
      }
    }),
  }).on('error', (error) => console.error(`Inbox: ${error.message}`));
}

function createPageServer(messages, port) {
  return createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, urlOf(port));
    if (pathname !== '/messages') {
      return serveFiles(request, response, { public: pathname.endsWith('.ttf') ? FONT : PAGE });
    }
    const to = searchParams.get('to');
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(messages.filter((message) => !to || message.to === to)));
  });
}

/** Takes mail by SMTP and shows it, newest first, on a page and at `/messages?to=`. */
export async function startInbox(ports) {
  const messages = [];
  await listen(createMailServer(messages), ports.smtp);
  await listen(createPageServer(messages, ports.inbox), ports.inbox);
}
