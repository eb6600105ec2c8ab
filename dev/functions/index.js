import './noMetadataServer.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { createInboxSenders } from '../inbox/senders.js';
import { DEV_PORT, portsFrom } from '../stack/addresses.js';

const ports = portsFrom(Number(process.env.SINWAN_STACK ?? DEV_PORT));

export const {
  requestSignInCode,
  verifySignInCode,
  applyOutbox,
  inviteMember,
  answerInvitation,
  refreshRole,
  markOverdueTasks,
  warnOfExpiringDocuments,
} = createFunctions({
  ...createInboxSenders(ports.smtp),
  clock: { now: Date.now },
});
