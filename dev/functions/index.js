import './noMetadataServer.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { purchaseVerifier } from '../billing/shop.js';
import { createInboxSenders } from '../inbox/senders.js';
import { standInModel } from '../model/standInModel.js';
import { DEV_PORT, portsFrom } from '../stack/addresses.js';

const ports = portsFrom(Number(process.env.SINWAN_STACK ?? DEV_PORT));

export const {
  requestSignInCode,
  verifySignInCode,
  applyOutbox,
  inviteMember,
  answerInvitation,
  refreshRole,
  updateProfile,
  redeemPurchase,
  deleteAccount,
  readTime,
  identifyDate,
  correctIdentification,
  diagnosePalm,
  askAssistant,
  markOverdueTasks,
  warnOfExpiringDocuments,
} = createFunctions({
  ...createInboxSenders(ports.smtp),
  purchaseVerifier,
  model: standInModel(ports.model),
  clock: { now: Date.now },
});

export { devPurchase } from '../billing/shop.js';
