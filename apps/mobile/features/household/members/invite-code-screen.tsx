import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import {
  Banner,
  Button,
  Column,
  Hero,
  navigateBack,
  Overline,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { useAppMutation } from '@/lib/query';

export function InviteCodeScreen({ inviteCode }: { inviteCode: string }): ReactElement {
  const { t } = useTranslation(['household', 'common']);
  const code = `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`;
  const sending = useAppMutation(() => Share.share({ message: t('invite.message', { code }) }));
  return (
    <Screen
      header={<ScreenHeader title={t('invite.title')} backIcon="close" />}
      footer={
        <>
          <Button icon="share-outline" label={t('invite.send')} onPress={sending.mutate} />
          <Button variant="secondary" label={t('common:done')} onPress={navigateBack} />
        </>
      }
    >
      <Hero style={{ paddingVertical: 32 }}>
        <Column align="center" gap={8}>
          <Overline color="onPrimary">{t('invite.codeTitle')}</Overline>
          <Text
            testID="invite-code"
            selectable
            variant="title"
            color="onPrimary"
            language="en"
            maxFontSizeMultiplier={1.2}
            style={{ letterSpacing: 2 }}
          >
            {code}
          </Text>
          <Text variant="caption" color="onPrimary" isCentered>
            {t('invite.codeValidity')}
          </Text>
        </Column>
      </Hero>
      <Banner icon="phone-portrait" text={t('invite.instructions')} />
    </Screen>
  );
}
