import { openAccount } from './accounts.js';
import { checkCode, spendCode } from './codes.js';
import { requireAddress } from './refusal.js';

export async function verifySignInCode(services, { data }) {
  const address = requireAddress(data?.address);
  const stored = await checkCode(services, address.value, data.code);
  const account = await openAccount(services, address, stored.language);
  const token = await services.auth.createCustomToken(account.uid);
  // Spent last, so that Retry works with the same code if a step above fails.
  await spendCode(services, address.value, stored);
  return { token, account };
}
