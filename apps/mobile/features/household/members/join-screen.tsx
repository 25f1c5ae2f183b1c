import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Banner,
  Button,
  FormTextField,
  navigateBack,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { createNameSchema } from '@/features/profiles';
import { useHouseholdMutation } from '@/features/sharing';
import { getErrorText } from '@/lib/i18n';
import { normalizeShareCode, SHARE_CODE_LENGTH } from '@/lib/share-code';

import { joinHousehold } from './members.service';

export function JoinScreen(): ReactElement {
  const { t } = useTranslation('household');
  const schema = z.object({
    inviteCode: z
      .string()
      .overwrite(normalizeShareCode)
      .length(SHARE_CODE_LENGTH, t('join.codeRequired')),
    displayName: createNameSchema(useTranslation(['profiles', 'common']).t),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { inviteCode: '', displayName: '' },
  });
  const joining = useHouseholdMutation(joinHousehold, { isErrorInline: true });
  const submitForm = handleSubmit((values) => joining.mutate(values, { onSuccess: navigateBack }));
  return (
    <Screen
      header={<ScreenHeader title={t('join.action')} backIcon="close" />}
      footer={
        <Button label={t('join.action')} onPress={submitForm} isLoading={joining.isPending} />
      }
    >
      <OfflineBanner text={t('offline')} />
      {joining.error && <Banner tone="danger" text={getErrorText(joining.error)} />}
      <FormTextField
        control={control}
        name="inviteCode"
        label={t('invite.codeTitle')}
        icon="key-outline"
        autoCapitalize="characters"
        autoFocus
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('ownName')}
        hint={t('ownNameHint')}
        icon="person-outline"
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
