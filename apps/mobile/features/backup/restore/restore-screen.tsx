import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Banner,
  Button,
  EmptyState,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { createNameSchema, useProfiles, type Profile } from '@/features/profiles';

import { ReportGroupCard, type RestoreFormValues } from './report-group-card';
import { useQueueRestore, useReportGroups } from './restore.queries';
import type { ReportGroup } from './restore.service';

function ExportOnlyBanner({ hasProfile }: { hasProfile: boolean }): ReactElement {
  const { t } = useTranslation('backup');
  const openImport = (): void => router.push(hasProfile ? '/settings/import' : '/import-data');
  return (
    <Banner
      icon="archive"
      text={t('exportOnly')}
      action={{ label: t('import.title'), onPress: openImport }}
    />
  );
}

interface RestoreFormProps {
  groups: ReportGroup[];
  profiles: Profile[];
}

function RestoreForm({ groups, profiles }: RestoreFormProps): ReactElement {
  const { t } = useTranslation('backup');
  const { t: translateProfileText } = useTranslation(['profiles', 'common']);
  const queueRestore = useQueueRestore();
  const hasProfile = profiles.length > 0;
  const choiceSchema = z.union([
    z.object({ profileId: z.string(), displayName: z.string() }),
    z.object({ profileId: z.null(), displayName: createNameSchema(translateProfileText) }),
  ]);
  const { control, handleSubmit } = useForm<RestoreFormValues>({
    resolver: zodResolver(z.object({ choices: z.array(choiceSchema) })),
    defaultValues: {
      choices: groups.map(({ sourceProfileId }) => ({
        profileId: profiles.find(({ id }) => id === sourceProfileId)?.id ?? null,
        displayName: '',
      })),
    },
  });
  // At first launch, the navigator opens Home by itself once a profile exists.
  const submitForm = handleSubmit(({ choices }) =>
    queueRestore.mutate(
      groups.flatMap((group, index) => (choices[index] ? [{ group, ...choices[index] }] : [])),
      { onSuccess: () => hasProfile && router.dismissTo('/') },
    ),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('restore.title')} />}
      footer={
        <Button
          icon="cloud-download"
          label={t('restore.submit')}
          isLoading={queueRestore.isPending}
          onPress={submitForm}
        />
      }
    >
      <ExportOnlyBanner hasProfile={hasProfile} />
      <Text role="heading" variant="title">
        {t('restore.owner')}
      </Text>
      <Text color="secondary">{t('restore.text')}</Text>
      {groups.map((group, groupIndex) => (
        <ReportGroupCard
          key={group.sourceProfileId}
          control={control}
          groupIndex={groupIndex}
          group={group}
          profiles={profiles}
        />
      ))}
    </Screen>
  );
}

/** Offers the account's reports that this phone lacks, at first launch and from Settings. */
export function RestoreScreen(): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const groupsQuery = useReportGroups();
  const profiles = useProfiles().data ?? [];
  const hasProfile = profiles.length > 0;

  if (!groupsQuery.data) return <MissingRecordScreen query={groupsQuery} />;
  if (groupsQuery.data.length > 0) {
    return <RestoreForm groups={groupsQuery.data} profiles={profiles} />;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('restore.title')} />}
      footer={
        <Button
          label={t('common:continue')}
          onPress={() => (hasProfile ? router.dismissTo('/') : router.push('/first-profile'))}
        />
      }
    >
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title={t('restore.emptyTitle')}
        text={t('restore.emptyText')}
      />
      <ExportOnlyBanner hasProfile={hasProfile} />
    </Screen>
  );
}
