export { CreditChip } from './credit-chip';
export { CreditsScreen } from './credits-screen';
export { usePurchaseRecovery } from './purchases.queries';
