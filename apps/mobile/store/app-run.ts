import { create } from 'zustand';

export const useAppRun = create(() => ({ runIndex: 0 }));

/** Unmounts the app and starts it again, for example after its database was erased. */
export function restartApp(): void {
  useAppRun.setState(({ runIndex }) => ({ runIndex: runIndex + 1 }));
}
