import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { getAuth, signInWithCustomToken } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { DEMO_PROJECT, LOOPBACK } from '../../dev/stack/addresses.js';
import { connectEmulators } from '../../dev/stack/connectEmulators.js';
import { forgetCaller } from './admin.js';
import { latestCode, newAddress } from './inbox.js';
import { ports } from './stack.js';

/** The Firebase SDK as a phone has it, and `call(name, data)` for a function's answer. */
export function signedOutClient() {
  const app = initializeApp(DEMO_PROJECT, randomUUID());
  const firebase = { auth: getAuth(app), db: getFirestore(app), functions: getFunctions(app) };
  connectEmulators(firebase, LOOPBACK, ports);
  const call = async (name, data) => (await httpsCallable(firebase.functions, name)(data)).data;
  return { ...firebase, call };
}

/** A client signed in with a real code, and its `account`: `{ uid, role, address }`. */
export async function signedInClient(address = newAddress()) {
  const client = signedOutClient();
  await forgetCaller();
  await client.call('requestSignInCode', { address, language: 'en' });
  const code = await latestCode(address);
  const { token, account } = await client.call('verifySignInCode', { address, code });
  await signInWithCustomToken(client.auth, token);
  return { ...client, account };
}
