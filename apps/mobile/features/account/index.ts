export {
  useAccount,
  useAccountRefresh,
  useCreditBalance,
  useHasConsent,
  useTranslatorType,
} from './account.queries';
export { refreshAccount, sendConsent } from './account.service';
export { ConsentSheet } from './consent-sheet';
