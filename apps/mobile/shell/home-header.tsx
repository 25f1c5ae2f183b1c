import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row } from '@/components/ui';
import { CreditChip } from '@/features/credits';
import { ProfileSwitcher } from '@/features/profiles';
import { listSharedProfiles, useSharedItems } from '@/features/sharing';
import { GUTTER } from '@/lib/theme';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation(['common', 'sharing']);
  const sharedProfiles = listSharedProfiles(useSharedItems()).map((profile) => ({
    ...profile,
    caption: t('sharing:sharedBy', { name: profile.ownerName }),
  }));
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap={8}
      style={{ paddingHorizontal: GUTTER, paddingTop: insets.top + 8, paddingBottom: 8 }}
    >
      <ProfileSwitcher sharedProfiles={sharedProfiles} />
      <CreditChip />
      <IconButton
        icon="settings-outline"
        label={t('settings')}
        onPress={() => router.push('/settings')}
      />
    </Row>
  );
}
