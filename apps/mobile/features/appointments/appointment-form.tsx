import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardList,
  DiscardGuard,
  FormDateTimeField,
  FormTextField,
  OptionField,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useProfiles } from '@/features/profiles';
import { ShareSwitch } from '@/features/sharing';

import { getDurationLabel, getReminderLabel } from './appointment-labels';
import { getReminderInstant } from './appointment-rules';
import { useSaveAppointment } from './appointments.queries';
import { toStartsAt, useAppointmentForm, type AppointmentFormValues } from './use-appointment-form';

const DURATION_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240, 480];
const REMINDER_MINUTES = [null, 15, 30, 60, 120, 1440, 2880, 10080];
const CHANGE_OPTIONS = { shouldDirty: true };

interface AppointmentFormProps {
  title: string;
  defaultValues: AppointmentFormValues;
}

export function AppointmentForm({ title, defaultValues }: AppointmentFormProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { t: tCommon } = useTranslation();
  const profiles = useProfiles().data ?? [];
  const saveAppointment = useSaveAppointment();
  const { control, handleSubmit, setValue, formState } = useAppointmentForm(defaultValues);
  const [profileId, localDate, time, durationMin, remindMin, isShared] = useWatch({
    control,
    name: ['profileId', 'localDate', 'time', 'durationMin', 'remindMin', 'isShared'],
  });

  const now = new Date();
  const startsAt = toStartsAt(localDate, time);
  const isInPast = new Date(startsAt) < now;
  const reminderInstant = getReminderInstant({ startsAt, remindMin });
  const hasReminderPassed = !isInPast && reminderInstant !== null && reminderInstant < now;

  const submitForm = handleSubmit((values) =>
    saveAppointment.mutate({ ...values, startsAt, place: values.place || null }),
  );

  return (
    <Screen
      header={<ScreenHeader title={title} backIcon="close" />}
      footer={
        <Button
          label={tCommon('save')}
          onPress={submitForm}
          isLoading={saveAppointment.isPending}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('title')}
        hint={t('titleExample')}
        autoFocus={defaultValues.title === ''}
      />
      {profiles.length > 1 && (
        <OptionField
          label={t('profile')}
          icon="person-outline"
          options={profiles.map(({ id, displayName }) => ({ value: id, title: displayName }))}
          value={profileId}
          onChange={(value) => setValue('profileId', value, CHANGE_OPTIONS)}
        />
      )}
      <FormDateTimeField control={control} name="localDate" mode="date" label={t('date')} />
      <FormDateTimeField
        control={control}
        name="time"
        mode="time"
        label={t('time')}
        hint={isInPast ? t('inPast') : undefined}
      />
      <OptionField
        label={t('duration')}
        icon="hourglass-outline"
        options={DURATION_MINUTES.map((value) => ({ value, title: getDurationLabel(t, value) }))}
        value={durationMin}
        onChange={(value) => setValue('durationMin', value, CHANGE_OPTIONS)}
      />
      <FormTextField control={control} name="place" label={t('place')} icon="location-outline" />
      <OptionField
        label={t('reminder')}
        icon="notifications-outline"
        hint={hasReminderPassed ? t('reminderPassed') : undefined}
        options={REMINDER_MINUTES.map((value) => ({ value, title: getReminderLabel(t, value) }))}
        value={remindMin}
        onChange={(value) => setValue('remindMin', value, CHANGE_OPTIONS)}
      />
      <CardList>
        <ShareSwitch
          category="appointments"
          value={isShared}
          onChange={(value) => setValue('isShared', value, CHANGE_OPTIONS)}
        />
      </CardList>
      <DiscardGuard hasChanges={formState.isDirty} isSaved={saveAppointment.isSuccess} />
    </Screen>
  );
}
