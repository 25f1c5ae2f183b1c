import {
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Button, Column, EmptyState, Screen, useBackButton } from '@/components/ui';
import type { AppLock } from '@/lib/device';
import { usePalette } from '@/lib/theme';
import { usePreferences } from '@/store/preferences';

import { getNextLockState, type LockState } from './lock-state';

function LockScreen({
  appLock,
  onUnlock,
}: {
  appLock: AppLock;
  onUnlock: () => void;
}): ReactElement {
  const { t } = useTranslation('settings');

  // Removing the phone's own lock needs its passcode, so `unavailable` must not lock the user out.
  async function requestUnlock(): Promise<void> {
    if ((await appLock.authenticate(t('lock.prompt'))) !== 'refused') onUnlock();
  }

  const requestFirstUnlock = useEffectEvent(requestUnlock);
  useEffect(() => {
    Keyboard.dismiss();
    void requestFirstUnlock();
  }, []);
  useBackButton(BackHandler.exitApp);

  return (
    <Screen
      footer={
        <Button icon="finger-print" label={t('lock.unlock')} onPress={() => void requestUnlock()} />
      }
    >
      <Column isFlexible justify="center">
        <EmptyState icon="lock-closed" title={t('lock.lockedTitle')} text={t('lock.lockedText')} />
      </Column>
    </Screen>
  );
}

/** Covers `children` while the app is locked. They stay mounted, so no input is lost. */
export function AppLockGate({
  appLock,
  children,
}: PropsWithChildren<{ appLock: AppLock }>): ReactElement {
  const backgroundColor = usePalette().page;
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);
  const [state, setState] = useState<LockState>({ status: isEnabled ? 'locked' : 'unlocked' });
  const isCovered = isEnabled && state.status !== 'unlocked';

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      const nowMs = Date.now();
      setState((previousState) => getNextLockState(previousState, appState, nowMs));
    });
    return () => subscription.remove();
  }, [isEnabled]);

  return (
    <>
      <View collapsable={false} aria-hidden={isCovered} style={{ flex: 1 }}>
        {children}
      </View>
      {isCovered && (
        <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, { backgroundColor }]}>
          {state.status === 'locked' && (
            <LockScreen appLock={appLock} onUnlock={() => setState({ status: 'unlocked' })} />
          )}
        </View>
      )}
    </>
  );
}
