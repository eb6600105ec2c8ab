import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signedInClient, signedOutClient } from '../../support/client.js';
import { messagesTo, newAddress, newPhoneNumber } from '../../support/inbox.js';
import { refused } from '../../support/signInServer.js';

for (const [kind, address] of Object.entries({ mail: newAddress(), text: newPhoneNumber() })) {
  test(`a code sent by ${kind} signs in an owner, and a second phone joins the same account`, async () => {
    const first = await signedInClient(address);
    const second = await signedInClient(address);

    assert.deepEqual(first.account, { uid: first.auth.currentUser.uid, role: 'owner', address });
    assert.deepEqual(second.account, first.account);
    assert.equal((await first.auth.currentUser.getIdTokenResult()).claims.role, 'owner');
    assert.deepEqual(
      (await messagesTo(address)).map((message) => message.kind),
      [kind, kind],
    );
  });
}

test('a call without a usable address is refused with a reason that reaches the phone', async () => {
  const { call } = signedOutClient();
  for (const name of ['requestSignInCode', 'verifySignInCode']) {
    for (const data of [
      null,
      'salma',
      { address: 7 },
      { address: 'salma' },
      { address: '0501234567' },
    ]) {
      await assert.rejects(call(name, data), refused('addressInvalid'));
    }
  }
});
