import { newMember } from '../../../dev/sample/records.js';
import { newId } from '../../support/headlessPhone.js';
import { newAddress } from '../support/fixtures.js';
import { inspect } from '../support/inspect.js';
import { freshSample } from '../support/sample.js';
import { tour } from '../support/tour.js';
import { atFarmHome, deskWithFarm, signedInUser } from '../support/user.js';

tour('the team, pay and papers', async ({ openPhone, language }) => {
  const user = await atFarmHome(openPhone, (await freshSample()).owner, { language });
  const { page } = user;
  const visit = async (button, name) => {
    await user.tap(button);
    await inspect(page, name);
    await user.back();
  };
  await user.untilSynced();
  await inspect(page, 'farm-home-sample');
  await user.text('team.title').tap();
  for (const name of ['pay', 'documents', 'people']) {
    await user.radio(`team.pages.${name}`).tap();
    await inspect(page, `team-${name}`);
  }
  await visit('team.add', 'person-editor');
  await user.shows('Climber').tap();
  await inspect(page, 'person');
  await visit('pay.add', 'pay-editor');
  await visit('documents.add', 'document-editor');
  await visit('leave.add', 'leave-editor');
  await user.tap('team.steps.archive');
  await inspect(page, 'person-archive');
});

tour('tasks and alerts', async ({ openPhone, language }) => {
  const sample = await freshSample();
  const supervisor = await atFarmHome(openPhone, sample.supervisor, { language });
  await supervisor.text('team.title').tap();
  await inspect(supervisor.page, 'colleagues');
  await supervisor.back();
  await supervisor.text('tasks.title').tap();
  await inspect(supervisor.page, 'tasks');
  await supervisor.shows('Flush the drip lines').tap();
  await inspect(supervisor.page, 'task');
  await supervisor.tap('common.close');
  await supervisor.tap('tasks.add');
  await supervisor.tap('common.save');
  await inspect(supervisor.page, 'task-editor');

  const worker = await signedInUser(openPhone, {
    address: sample.worker.account.address,
    language,
  });
  await worker.untilSynced();
  await inspect(worker.page, 'my-tasks');
  await worker.page.getByRole('button', { name: worker.t('alerts.title') }).tap();
  await inspect(worker.page, 'alerts');
});

tour('an invitation', async ({ openPhone, language }) => {
  const { desk, farmId } = await deskWithFarm();
  const [memberId, address] = [newId(), newAddress()];
  await desk.write(newMember(memberId, { name: 'Climber', farmIds: [farmId], address }));
  await desk.sync();
  await desk.services.backend.call('inviteMember', { memberId, language });

  const user = await signedInUser(openPhone, { address, language });
  await user.sees('invite.explained');
  await inspect(user.page, 'invitation');
  await user.tap('invite.accept');
  await user.button('invite.accept').waitFor({ state: 'detached' });
  await user.untilSynced();
  await inspect(user.page, 'my-tasks-empty');
});
