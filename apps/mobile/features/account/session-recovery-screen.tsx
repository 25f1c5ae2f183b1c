import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  Portal,
  Screen,
  ScreenHeader,
  useBackButton,
} from '@/components/ui';

import { useStartNewAccount } from './account.queries';

interface RecoveryChoicesProps {
  onSignIn: () => void;
  onClose: () => void;
}

function RecoveryChoices({ onSignIn, onClose }: RecoveryChoicesProps): ReactElement {
  const { t } = useTranslation('account');
  const startNewAccount = useStartNewAccount();
  useBackButton(onClose);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen
        header={<ScreenHeader backIcon="close" onBack={onClose} />}
        footer={
          <>
            <Button icon="mail" label={t('recovery.signIn')} onPress={onSignIn} />
            <Button
              variant="secondary"
              label={t('recovery.newAccount')}
              isLoading={startNewAccount.isPending}
              onPress={() => startNewAccount.mutate()}
            />
          </>
        }
      >
        <EmptyState
          icon="log-out"
          tone="warning"
          title={t('recovery.title')}
          text={t('recovery.text')}
        />
        <Banner text={t('recovery.newAccountText')} />
      </Screen>
    </View>
  );
}

/** Covers the app while the session is revoked. Closing it leaves the local data usable. */
export function SessionRecoveryScreen({
  hasProfile,
}: {
  hasProfile: boolean;
}): ReactElement | null {
  const [isClosed, setIsClosed] = useState(false);

  function openSignIn(): void {
    setIsClosed(true);
    router.navigate(hasProfile ? '/settings/email' : '/sign-in');
  }

  if (isClosed) return null;
  return (
    <Portal>
      <RecoveryChoices onSignIn={openSignIn} onClose={() => setIsClosed(true)} />
    </Portal>
  );
}
