import { getNextLockState, LOCK_TIMEOUT_MS } from './lock-state';

function returnAfter(status, elapsedMs) {
  return getNextLockState(getNextLockState({ status }, 'background', 0), 'active', elapsedMs)
    .status;
}

test('stays unlocked after a short visit to another app', () => {
  expect(returnAfter('unlocked', LOCK_TIMEOUT_MS - 1)).toBe('unlocked');
});

test('locks after the timeout', () => {
  expect(returnAfter('unlocked', LOCK_TIMEOUT_MS)).toBe('locked');
});

test('locks when the clock was set back', () => {
  expect(returnAfter('unlocked', -1)).toBe('locked');
});

test('is not unlocked by leaving and returning', () => {
  expect(returnAfter('locked', 1)).toBe('locked');
});

test('ignores a system dialog', () => {
  expect(getNextLockState({ status: 'unlocked' }, 'inactive', 0).status).toBe('unlocked');
});
