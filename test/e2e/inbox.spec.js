import { createInboxSenders } from '../../dev/inbox/senders.js';
import { inboxUrl, ports } from '../support/stack.js';
import { expect, newAddress, newPhoneNumber, test } from './support/fixtures.js';

test('the dev inbox shows mail and texts as they arrive, and markup in them as text', async ({
  page,
}) => {
  const { mailer, sms } = createInboxSenders(ports.smtp);
  const [address, number] = [newAddress(), newPhoneNumber()];
  const cardFor = (to) => page.getByRole('article').filter({ hasText: to });
  await page.goto(inboxUrl);

  await mailer.send({ to: address, subject: '<i>North grove</i>', text: '<b>Sukkari</b> & co' });
  await sms.send({ to: number, text: 'رمز الدخول 048213' });

  await expect(cardFor(address).getByRole('heading')).toHaveText('<i>North grove</i>');
  await expect(cardFor(address)).toContainText('<b>Sukkari</b> & co');
  await expect(cardFor(number)).toContainText('رمز الدخول 048213');
  await expect(cardFor(number).getByText('Text', { exact: true })).toBeVisible();
});
