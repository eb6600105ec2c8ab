import {
  latestCode,
  newAddress,
  newPhoneNumber,
  setAirplaneMode,
  test,
} from './support/fixtures.js';
import { userOf } from './support/user.js';

const inArabicDigits = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

test('a local phone number and its code can be typed in Arabic digits', async ({ openPhone }) => {
  const user = userOf(await openPhone({ language: 'ar' }), 'ar');
  const number = newPhoneNumber();
  await user.field('signIn.address').fill(inArabicDigits(number.replace('+966', '0')));
  await user.tap('signIn.send');
  await user.sees('signIn.enterCode');
  await user.field('signIn.code').fill(inArabicDigits(await latestCode(number)));
  await user.sees('farms.emptyTitle');
});

test('each failure of sign-in says why, and can be retried', async ({ openPhone }) => {
  const user = userOf(await openPhone());
  const address = newAddress();
  await user.field('signIn.address').fill('name@');
  await user.tap('signIn.send');
  await user.sees('problems.addressInvalid');

  await setAirplaneMode(user.page, true);
  await user.field('signIn.address').fill(address);
  await user.tap('signIn.send');
  await user.sees('problems.unreachable');
  await setAirplaneMode(user.page, false);
  await user.tap('common.retry');
  await user.sees('signIn.enterCode');

  const wrong = (await latestCode(address)) === '000000' ? '111111' : '000000';
  await user.field('signIn.code').fill(wrong);
  await user.sees('problems.codeWrong');
  await user.tap('signIn.resend');
  await user.sees('signIn.resent');
  await user.field('signIn.code').fill(await latestCode(address));
  await user.sees('farms.emptyTitle');
});
