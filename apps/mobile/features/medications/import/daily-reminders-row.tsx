import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, SwitchRow } from '@/components/ui';
import { isolateLeftToRight } from '@/lib/i18n';

import { joinTexts } from '../medication-text';
import type { LineEdits, PreviewLine } from './import.types';
import { keepsSchedule } from './line-details';

const MIN_LINE_COUNT = 2;

interface DailyRemindersRowProps {
  lines: PreviewLine[];
  onEdit: (index: number, edits: LineEdits) => void;
}

/** Sets the frequency of all selected lines that have no restriction, and names them. */
export function DailyRemindersRow({ lines, onEdit }: DailyRemindersRowProps): ReactElement | null {
  const { t } = useTranslation('medications');
  const eligibleLines = lines
    .map((previewLine, index) => ({ ...previewLine, index }))
    .filter(
      ({ isSelected, line, edits }) =>
        isSelected && line.restriction === null && edits.frequencyType !== 'as_needed',
    )
    .filter((previewLine) => !keepsSchedule(previewLine));
  if (eligibleLines.length < MIN_LINE_COUNT) return null;

  function setFrequencies(isDaily: boolean): void {
    for (const { index } of eligibleLines) {
      onEdit(index, { frequencyType: isDaily ? 'daily' : 'unscheduled', isSelected: true });
    }
  }

  return (
    <CardList>
      <SwitchRow
        icon="notifications"
        title={joinTexts(t('fields.reminder'), t('frequencies.daily'))}
        subtitle={isolateLeftToRight(eligibleLines.map(({ line }) => line.name).join(', '))}
        value={eligibleLines.every(({ edits }) => edits.frequencyType === 'daily')}
        onChange={setFrequencies}
      />
    </CardList>
  );
}
