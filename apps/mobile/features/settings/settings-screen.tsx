import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Screen, ScreenHeader, Text } from '@/components/ui';

import { AccountGroup } from './account-group';
import { DisplayGroup } from './display-group';
import { PrivacyGroup } from './privacy-group';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen header={<ScreenHeader title={t('common:settings')} />}>
      <DisplayGroup />
      <AccountGroup />
      <PrivacyGroup />
      <Banner text={t('disclaimer')} />
      <Text variant="caption" color="secondary" language="de" isCentered>
        Klarblatt {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
