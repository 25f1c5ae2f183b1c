import type { AppLock } from '@/lib/device';

export const browserAppLock: AppLock = {
  authenticate: async (promptMessage) =>
    window.confirm(`${promptMessage}\n\nOn a phone, this asks for biometrics or the passcode.`)
      ? 'authenticated'
      : 'refused',
  maskAppSwitcher: async () => undefined,
};
