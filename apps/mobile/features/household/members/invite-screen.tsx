import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  FormTextField,
  MissingRecordScreen,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/ui';
import { createNameSchema } from '@/features/profiles';
import { useHouseholdMutation, useHouseholdState } from '@/features/sharing';

import { AccessList } from './access-list';
import { InviteCodeScreen } from './invite-code-screen';
import { createInvite, type MemberAccess } from './members.service';

export function InviteScreen(): ReactElement {
  const { t } = useTranslation(['household', 'common']);
  const nameSchema = createNameSchema(useTranslation(['profiles', 'common']).t);
  const householdQuery = useHouseholdState();
  const invitation = useHouseholdMutation(createInvite);
  const [access, setAccess] = useState<MemberAccess>({ permissions: [], canEdit: false });
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema, displayName: nameSchema })),
    defaultValues: { name: '', displayName: '' },
  });

  if (invitation.isSuccess) return <InviteCodeScreen inviteCode={invitation.data} />;
  if (!householdQuery.data) return <MissingRecordScreen query={householdQuery} />;

  const { household } = householdQuery.data;
  const sendInvite = (): void => invitation.mutate({ access, newHousehold: getValues() });
  return (
    <Screen
      header={<ScreenHeader title={t('invite.title')} backIcon="close" />}
      footer={
        <Button
          label={t('invite.create')}
          onPress={household ? sendInvite : handleSubmit(sendInvite)}
          isLoading={invitation.isPending}
        />
      }
    >
      <OfflineBanner text={t('offline')} />
      {!household && (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('invite.householdName')}
            icon="home-outline"
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="displayName"
            label={t('ownName')}
            hint={t('ownNameHint')}
            icon="person-outline"
            autoCapitalize="words"
          />
        </>
      )}
      <SectionHeader title={t('invite.permissions')} />
      <AccessList access={access} onChange={setAccess} />
    </Screen>
  );
}
