import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ListRow, type IconName } from '@/components/ui';
import { AppointmentRow } from '@/features/appointments';
import { getDoseProgress, getDoseState, joinTexts } from '@/features/medications';
import { isolateLeftToRight } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';

import type { CalendarEntry, DoseEntry } from './calendar-entries';

const MAX_NAME_COUNT = 3;

type GroupState = 'taken' | 'missed' | 'due' | 'other';

const STATE_TILES: Record<GroupState, { icon: IconName; tone: Tone }> = {
  taken: { icon: 'checkmark', tone: 'success' },
  missed: { icon: 'alert-circle-outline', tone: 'warning' },
  due: { icon: 'medical', tone: 'primary' },
  other: { icon: 'medical', tone: 'neutral' },
};

function getGroupState({ doses }: DoseEntry, now: Date): GroupState {
  const states = doses.map((dose) => getDoseState(dose, now));
  if (states.includes('due')) return 'due';
  if (states.includes('missed')) return 'missed';
  return states.every((state) => state === 'taken') ? 'taken' : 'other';
}

function formatMedicationNames({ doses }: DoseEntry): string {
  const names = [...new Set(doses.map(({ medication }) => medication.name))];
  const shownNames = names.slice(0, MAX_NAME_COUNT).join(', ');
  const hiddenCount = names.length - MAX_NAME_COUNT;
  return hiddenCount > 0 ? `${shownNames} ${isolateLeftToRight(`+${hiddenCount}`)}` : shownNames;
}

interface DoseEntryRowProps {
  entry: DoseEntry;
  now: Date;
  /** For the view of all profiles. */
  profileName?: string;
  onOpenDoses: (entry: DoseEntry) => void;
}

function DoseEntryRow({ entry, now, profileName, onOpenDoses }: DoseEntryRowProps): ReactElement {
  const { t } = useTranslation(['calendar', 'medications']);
  const { time, endTime, doses } = entry;
  const state = getGroupState(entry, now);
  const { takenCount, totalCount } = getDoseProgress(doses);
  const isPartlyTaken = takenCount > 0 && takenCount < totalCount;
  const stateText = isPartlyTaken
    ? t('medications:takenProgress', { taken: takenCount, total: totalCount })
    : state !== 'other' && t(`medications:states.${state}`);
  const timeText = time === endTime ? time : isolateLeftToRight(`${time}–${endTime}`);
  return (
    <ListRow
      {...STATE_TILES[state]}
      title={joinTexts(timeText, t('doses', { count: doses.length }))}
      subtitle={joinTexts(profileName, stateText, formatMedicationNames(entry))}
      onPress={() => onOpenDoses(entry)}
    />
  );
}

interface EntryListProps extends Pick<DoseEntryRowProps, 'now' | 'onOpenDoses'> {
  entries: CalendarEntry[];
  profileNames: Map<string, string>;
}

export function EntryList({ entries, profileNames, ...props }: EntryListProps): ReactElement {
  return (
    <CardList>
      {entries.map((entry) => {
        const profileName = profileNames.get(entry.profileId);
        return entry.type === 'doses' ? (
          <DoseEntryRow key={entry.key} {...props} entry={entry} profileName={profileName} />
        ) : (
          <AppointmentRow
            key={entry.key}
            appointment={entry.appointment}
            profileName={profileName}
            isDateHidden
          />
        );
      })}
    </CardList>
  );
}
