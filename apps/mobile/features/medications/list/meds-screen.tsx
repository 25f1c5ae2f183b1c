import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, QueryFallback, ScrollContent, SegmentedControl } from '@/components/ui';
import { useActiveProfile } from '@/features/profiles';
import { toLocalDate } from '@/lib/dates';
import { useFormatter } from '@/lib/i18n';

import { LocalDoseList } from '../doses/dose-list';
import { getDoseProgress, getDoseState } from '../doses/dose-rules';
import { useDoses } from '../doses/doses.queries';
import { selectDoseDate, useMedsTab, useSelectedDate } from '../medication-navigation';
import { useMedications } from '../medications.queries';
import { listDates, shiftDate } from '../schedule/local-time';
import { hasReminders, isMedicationCurrent } from '../schedule/schedule-rules';
import { useCurrentTime } from '../use-current-time';
import { AddActions } from './add-actions';
import { AllMedications } from './all-medications';
import { EmptyMedications } from './empty-medications';
import { NextDoseBanner } from './next-dose-banner';
import { ReminderBanner } from './reminder-banner';
import { UntimedMedications } from './untimed-medications';
import { WeekStrip } from './week-strip';

const PAST_DAY_COUNT = 6;
const NEXT_DOSE_DAY_COUNT = 7;

function MedsContent(): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDate } = useFormatter();
  const profileId = useActiveProfile().id;
  const now = useCurrentTime();
  const today = toLocalDate(now);
  const section = useMedsTab((state) => state.section);
  const selectedDate = useSelectedDate(today);

  // The strip ends today, so that yesterday is always in reach for late logging.
  const week = { startDate: shiftDate(today, -PAST_DAY_COUNT), endDate: today };
  const medicationsQuery = useMedications(profileId);
  const dosesQuery = useDoses(profileId, {
    startDate: selectedDate < week.startDate ? selectedDate : week.startDate,
    endDate: shiftDate(today, NEXT_DOSE_DAY_COUNT),
  });

  const medications = medicationsQuery.data;
  const doses = dosesQuery.data;
  if (!medications) return <QueryFallback query={medicationsQuery} />;
  if (medications.length === 0) return <EmptyMedications />;
  if (!doses) return <QueryFallback query={dosesQuery} />;

  const isToday = selectedDate === today;
  const currentMedications = medications.filter((item) => isMedicationCurrent(item, today));
  const dayDoses = doses.filter(({ localDate }) => localDate === selectedDate);
  const { takenCount: taken, totalCount: total } = getDoseProgress(dayDoses);
  // A late dose of yesterday can still be due after midnight.
  const listedDoses = doses.filter(
    (dose) =>
      dose.localDate === selectedDate ||
      (isToday && dose.localDate < today && getDoseState(dose, now) === 'due'),
  );
  const day = isToday ? t('today') : formatDate(selectedDate, 'dayMonth');

  return (
    <>
      <WeekStrip
        dates={listDates(week)}
        doses={doses}
        selectedDate={selectedDate}
        onSelect={(localDate) => selectDoseDate(localDate, today)}
      />
      <SegmentedControl
        segments={[
          { value: 'doses', label: total > 0 ? t('dayProgress', { day, taken, total }) : day },
          { value: 'medications', label: t('all') },
        ]}
        value={section}
        onChange={(value) => useMedsTab.setState({ section: value })}
      />
      {currentMedications.some(hasReminders) && <ReminderBanner />}
      {section === 'medications' ? (
        <AllMedications medications={medications} today={today} />
      ) : (
        <>
          {isToday && <NextDoseBanner doses={doses} now={now} />}
          {listedDoses.length > 0 ? (
            <LocalDoseList doses={listedDoses} now={now} />
          ) : (
            <Banner tone="neutral" icon="calendar-clear-outline" text={t('noDoses')} />
          )}
          {isToday && <UntimedMedications medications={currentMedications} />}
          <AddActions />
        </>
      )}
    </>
  );
}

export function MedsScreen(): ReactElement {
  return (
    <ScrollContent>
      <MedsContent />
    </ScrollContent>
  );
}
