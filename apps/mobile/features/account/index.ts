export { scheduleAccountDeletion, sendAccountDeletions } from './account-deletion';
export {
  useAccount,
  useAccountRefresh,
  useCreditBalance,
  useHasConsent,
  useIsAccountDeletionPending,
  useIsSessionRevoked,
  useSignOutOtherDevices,
  useTranslatorType,
} from './account.queries';
export { refreshAccount, sendConsent, sendConsentWithdrawal } from './account.service';
export { ConsentSheet } from './consent-sheet';
export { EmailForm } from './email/email-form';
export { EmailScreen } from './email/email-screen';
export { SessionRecoveryScreen } from './session-recovery-screen';
