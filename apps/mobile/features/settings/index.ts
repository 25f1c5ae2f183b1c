export { DeleteScreen } from './delete-screen';
export { ErasureScreen } from './erasure-screen';
export { PrivacyScreen } from './legal/privacy-screen';
export { SourcesScreen } from './legal/sources-screen';
export { AppLockGate } from './lock/app-lock-gate';
export { SettingsScreen } from './settings-screen';
