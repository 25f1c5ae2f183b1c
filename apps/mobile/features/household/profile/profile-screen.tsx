import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  Button,
  Card,
  CardList,
  Column,
  ListRow,
  MissingRecordScreen,
  Overline,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { AppointmentRow, useUpcomingAppointments } from '@/features/appointments';
import { LabValueRow, useLatestLabValues } from '@/features/labs';
import {
  isMedicationCurrent,
  MedicationRow,
  openMedication,
  useMedications,
} from '@/features/medications';
import { DeleteProfileSheet, useProfile, type Profile } from '@/features/profiles';
import { ReportRow, useReports } from '@/features/reports';
import { toLocalDate } from '@/lib/dates';
import { RADII, useIsLargeText, usePalette } from '@/lib/theme';
import { selectProfile } from '@/store/active-profile';

import { RecordPreview } from './record-preview';

const DETAIL_FIELDS = ['allergies', 'conditions', 'notes'] as const;

function ProfileBand({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['profiles', 'common']);
  const backgroundColor = usePalette().tones.primary.background;
  const isLargeText = useIsLargeText();
  return (
    <Row gap={16} style={{ backgroundColor, borderRadius: RADII.hero, padding: 20 }}>
      {!isLargeText && (
        <Avatar name={profile.displayName} colorIndex={profile.colorIndex} size={72} />
      )}
      <Column isFlexible gap={2}>
        <Text role="heading" variant="headline">
          {profile.displayName}
        </Text>
        {profile.birthYear !== null && (
          <Text color="secondary">{`${t('fields.birthYear')}: ${profile.birthYear}`}</Text>
        )}
        <Button
          variant="text"
          icon="create-outline"
          label={t('edit')}
          onPress={() => router.push(`/profiles/${profile.id}/edit`)}
          style={{ alignSelf: 'flex-start', marginBottom: -10 }}
        />
      </Column>
    </Row>
  );
}

function ProfileDetails({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['household', 'profiles']);
  const filledFields = DETAIL_FIELDS.filter((field) => profile[field]);
  if (filledFields.length === 0) return <Banner tone="neutral" text={t('profile.noDetails')} />;
  return (
    <Card>
      {filledFields.map((field) => (
        <Column key={field} gap={2}>
          <Overline>{t(`profiles:fields.${field}`)}</Overline>
          <Text variant="reading">{profile[field]}</Text>
        </Column>
      ))}
    </Card>
  );
}

function ProfileOverview({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['household', 'sharing', 'profiles']);
  const [isDeleting, setIsDeleting] = useState(false);
  const today = toLocalDate(new Date());

  function openTab(path: string): void {
    selectProfile(profile.id);
    router.dismissTo(path);
  }

  function openQuestions(): void {
    selectProfile(profile.id);
    router.push('/questions');
  }

  return (
    <Screen header={<ScreenHeader />}>
      <ProfileBand profile={profile} />
      <ProfileDetails profile={profile} />
      <CardList>
        <ListRow icon="chatbubbles" title={t('profile.questions')} onPress={openQuestions} />
      </CardList>
      <RecordPreview
        title={t('sharing:categories.appointments')}
        query={useUpcomingAppointments(profile.id)}
        renderRow={(appointment) => <AppointmentRow appointment={appointment} />}
        onShowAll={() => openTab('/calendar')}
      />
      <RecordPreview
        title={t('sharing:categories.meds')}
        query={useMedications(profile.id)}
        filterItem={(medication) => isMedicationCurrent(medication, today)}
        rowLimit={Infinity}
        renderRow={(medication) => (
          <MedicationRow medication={medication} onPress={() => openMedication(medication.id)} />
        )}
        onShowAll={() => openTab('/meds')}
      />
      <RecordPreview
        title={t('sharing:categories.labs')}
        query={useLatestLabValues(profile.id)}
        renderRow={(labValue) => <LabValueRow labValue={labValue} />}
        onShowAll={() => openTab('/labs')}
      />
      <RecordPreview
        title={t('sharing:categories.reports')}
        query={useReports(profile.id)}
        filterItem={({ status }) => status === 'done'}
        renderRow={(report) => <ReportRow report={report} />}
        onShowAll={() => openTab('/')}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('profiles:delete.action')}
        onPress={() => setIsDeleting(true)}
        style={{ marginTop: 8 }}
      />
      {isDeleting && <DeleteProfileSheet profile={profile} onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}

export function ProfileScreen(): ReactElement {
  const profile = useProfile(useLocalSearchParams<{ profileId: string }>().profileId);
  return profile ? <ProfileOverview profile={profile} /> : <MissingRecordScreen />;
}
