import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOOPBACK } from '../../../dev/stack/addresses.js';
import { mailerFromSettings } from '../../../functions/services/smtpMailer.js';
import { messagesTo, newAddress, newPhoneNumber } from '../../support/inbox.js';
import { refused, signInServer } from '../../support/signInServer.js';
import { ports } from '../../support/stack.js';

// The inbox offers no TLS, so the production Mailer really fails against it.
const productionMailer = mailerFromSettings({
  SMTP_HOST: LOOPBACK,
  SMTP_PORT: String(ports.smtp),
  MAIL_FROM: 'no-reply@example.com',
});

for (const [language, phrase, smsLength] of [
  ['en', 'Sinwan', 160],
  ['ar', 'الدخول إلى صنوان', 70],
  ['ur', 'صنوان کوڈ', 70],
  ['constructor', 'Sinwan', 160],
]) {
  test(`asked for in "${language}", mail and text say "${phrase}", and the text is one SMS`, async () => {
    const { request } = signInServer();
    const sentTo = async (address) => {
      await request(address, { language });
      return (await messagesTo(address))[0].text;
    };
    const [mail, text] = [await sentTo(newAddress()), await sentTo(newPhoneNumber())];
    assert.ok(mail.includes(phrase), mail);
    assert.ok(text.includes(phrase), text);
    assert.ok(text.length <= smsLength, text);
  });
}

test('a sender that is not set up says so', async () => {
  const { request } = signInServer({ mailer: mailerFromSettings({}), sms: undefined });
  await assert.rejects(request(newAddress()), refused('mailUnavailable'));
  await assert.rejects(request(newPhoneNumber()), refused('smsUnavailable'));
});

test('the production Mailer sends nothing to a server without TLS', async () => {
  const address = newAddress();
  await assert.rejects(productionMailer.send({ to: address, text: 'secret' }), { code: 'ETLS' });
  assert.deepEqual(await messagesTo(address), []);
});

test('failed sends do not make Retry wait', async () => {
  const address = newAddress();
  const broken = signInServer({ mailer: productionMailer });
  for (let tries = 0; tries < 4; tries++) {
    await assert.rejects(broken.request(address), refused('sendFailed'));
  }
  assert.equal((await signInServer().signIn(address)).address, address);
});

test('a failed send leaves the earlier code standing', async () => {
  const server = signInServer();
  const address = newAddress();
  const code = await server.codeFor(address);
  server.services.mailer = productionMailer;
  await assert.rejects(server.request(address), refused('sendFailed'));
  assert.ok((await server.verify(address, code)).token);
});
