import { create } from 'zustand';

export const useAppRun = create(() => ({ runIndex: 0, isErasing: false }));

/** Unmounts the app and starts it again, for example after its database was erased. */
export function restartApp(): void {
  useAppRun.setState(({ runIndex }) => ({ runIndex: runIndex + 1, isErasing: false }));
}

/** Replaces every screen and background task with the screen that erases all data. */
export function startErasure(): void {
  useAppRun.setState({ isErasing: true });
}
