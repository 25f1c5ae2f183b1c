import { LocaleProvider, Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryFallback, Screen } from '@/components/ui';
import { SessionRecoveryScreen, useIsSessionRevoked } from '@/features/account';
import { useProfiles } from '@/features/profiles';
import { getErrorText, useDirection } from '@/lib/i18n';
import { usePalette } from '@/lib/theme';

import { useBackgroundTasks } from './use-background-tasks';

function useStackOptions(): { headerShown: false; contentStyle: { backgroundColor: string } } {
  return { headerShown: false, contentStyle: { backgroundColor: usePalette().page } };
}

/** Shows the first-launch screens until a profile exists. */
export function RootNavigator(): ReactElement {
  const direction = useDirection();
  const screenOptions = useStackOptions();
  const profilesQuery = useProfiles();
  const isSessionRevoked = useIsSessionRevoked();
  useBackgroundTasks();

  if (!profilesQuery.data) {
    return (
      <Screen>
        <QueryFallback query={profilesQuery} />
      </Screen>
    );
  }
  const hasProfile = profilesQuery.data.length > 0;
  return (
    <LocaleProvider direction={direction}>
      <Stack screenOptions={screenOptions}>
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
      </Stack>
      {isSessionRevoked && <SessionRecoveryScreen hasProfile={hasProfile} />}
    </LocaleProvider>
  );
}

export function StackNavigator(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button icon="refresh" label={t('retry')} onPress={() => void retry()} />}>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('loadFailed')}
        text={getErrorText(error)}
      />
    </Screen>
  );
}
