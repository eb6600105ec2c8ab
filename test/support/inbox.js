import { randomInt, randomUUID } from 'node:crypto';
import { inboxUrl } from './stack.js';

export const newAddress = () => `grower-${randomUUID().slice(0, 8)}@example.com`;

export const newPhoneNumber = () => `+96650${randomInt(1_000_000, 10_000_000)}`;

/** What the inbox holds for an address, newest first: `{ kind, to, subject, text }`. */
export async function messagesTo(address) {
  const response = await fetch(`${inboxUrl}/messages?${new URLSearchParams({ to: address })}`);
  return response.json();
}

export async function latestCode(address) {
  const [message] = await messagesTo(address);
  if (!message) throw new Error(`Nothing was sent to ${address}.`);
  return message.text.match(/\b\d{6}\b/)[0];
}
