import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useActiveProfile } from '@/features/profiles';
import { toLocalDate } from '@/lib/dates';

import { AppointmentForm } from './appointment-form';
import { getDefaultTime } from './appointment-rules';

const DEFAULT_DURATION_MIN = 30;
const DEFAULT_REMIND_MIN = 120;

/** The optional route parameter `date` (`yyyy-MM-dd`) presets the day. */
export function NewAppointmentScreen(): ReactElement {
  const { t } = useTranslation('appointments');
  const { date } = useLocalSearchParams();
  const profile = useActiveProfile();
  const [id] = useState(randomUUID);
  const now = new Date();
  const localDate = z.iso.date().catch(toLocalDate(now)).parse(date);
  return (
    <AppointmentForm
      title={t('new')}
      defaultValues={{
        id,
        profileId: profile.id,
        title: '',
        localDate,
        time: getDefaultTime(localDate, now),
        durationMin: DEFAULT_DURATION_MIN,
        place: '',
        remindMin: DEFAULT_REMIND_MIN,
        isShared: false,
      }}
    />
  );
}
