import { createFunctions } from './createFunctions.js';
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
  markOverdueTasks,
  warnOfExpiringDocuments,
} = createFunctions({
  mailer: mailerFromSettings(process.env),
  clock: { now: Date.now },
  senderSecrets: ['SMTP_PASSWORD'],
});
