/** `unavailable` means that the phone has no screen lock of its own. */
export type AuthenticationResult = 'authenticated' | 'refused' | 'unavailable';

export interface AppLock {
  /** Asks for the phone's biometrics, with its passcode as the fallback. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher from now on. */
  maskAppSwitcher(): Promise<void>;
}
