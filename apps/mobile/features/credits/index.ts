export { CreditChip } from './credit-chip';
export { CreditsScreen, openCreditsForTranslation } from './credits-screen';
export { usePurchaseRecovery } from './purchases.queries';
