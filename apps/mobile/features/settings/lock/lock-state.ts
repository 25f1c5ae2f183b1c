import type { AppStateStatus } from 'react-native';

/** A return within this time, such as from the camera or a picker, needs no authentication. */
export const LOCK_TIMEOUT_MS = 60_000;

export type LockState =
  { status: 'unlocked' | 'locked' } | { status: 'background'; enteredAtMs: number };

/** `inactive` changes nothing: iOS reports it for system dialogs, including Face ID's. */
export function getNextLockState(
  state: LockState,
  appState: AppStateStatus,
  nowMs: number,
): LockState {
  if (state.status === 'unlocked' && appState === 'background') {
    return { status: 'background', enteredAtMs: nowMs };
  }
  if (state.status === 'background' && appState === 'active') {
    const elapsedMs = nowMs - state.enteredAtMs;
    return { status: elapsedMs >= 0 && elapsedMs < LOCK_TIMEOUT_MS ? 'unlocked' : 'locked' };
  }
  return state;
}
