import { atFarmHome, deskWithFarm } from './user.js';

/** The row, tile or line that holds all of these texts and can be tapped. */
export const rowWith = (user, ...texts) =>
  texts.reduce((rows, hasText) => rows.filter({ hasText }), user.page.getByRole('button')).first();

/** Types into the fields with these keys, and saves the form. */
export async function saveForm(user, typed) {
  for (const [key, text] of Object.entries(typed)) await user.field(key).fill(text);
  await user.tap('common.save');
}

/** `prepare(farmId, desk)` gives the changes that are there already. */
export async function atFinance(openPhone, prepare = () => []) {
  const { desk, farmId } = await deskWithFarm();
  await desk.write(await prepare(farmId, desk));
  await desk.sync();
  const user = await atFarmHome(openPhone, desk);
  await user.untilSynced();
  await user.text('finance.title').tap();
  return Object.assign(user, { desk, farmId });
}
