import { createFunctions } from './createFunctions.js';
import { modelFromSettings } from './services/chatModel.js';
import { mailerFromSettings } from './services/smtpMailer.js';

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
  mailer: mailerFromSettings(process.env),
  model: modelFromSettings(process.env),
  clock: { now: Date.now },
  senderSecrets: ['SMTP_PASSWORD'],
  modelSecrets: ['MODEL_API_KEY'],
});
