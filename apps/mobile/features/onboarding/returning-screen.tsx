import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, CardList, EmptyState, ListRow, Screen, ScreenHeader } from '@/components/ui';
import { EmailForm } from '@/features/account';

export function ReturningScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'account', 'backup']);
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState icon="swap-horizontal" title={t('returning.title')} text={t('returning.text')}>
        <CardList>
          <ListRow
            icon="mail"
            title={t('account:signIn.title')}
            subtitle={t('returning.signInText')}
            onPress={() => router.push('/sign-in')}
          />
          <ListRow
            icon="download"
            title={t('backup:import.title')}
            subtitle={t('returning.importText')}
            onPress={() => router.push('/import-data')}
          />
        </CardList>
        <Banner text={t('returning.both')} />
      </EmptyState>
    </Screen>
  );
}

export function SignInScreen(): ReactElement {
  return <EmailForm purpose="signIn" onVerified={() => router.replace('/restore-reports')} />;
}
