import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Chip, Column, DateTimeField, Row, Text } from '@/components/ui';
import { isolateLeftToRight } from '@/lib/i18n';

import { getMedicationTitle } from '../medication-text';
import { hasClockTimes } from '../schedule/schedule-rules';
import { useMedicationText } from '../use-medication-text';
import { DayPartAmounts } from './day-part-amounts';
import type { ImportSource, LineEdits, PreviewLine } from './import.types';

export interface LineProps {
  previewLine: PreviewLine;
  source: ImportSource;
  /** `yyyy-MM-dd`. */
  today: string;
  onEdit: (edits: LineEdits) => void;
}

/** Merging a duplicate keeps the tracker's clock times, so there is no frequency to choose. */
export function keepsSchedule({ match }: PreviewLine): boolean {
  return match?.type === 'duplicate' && hasClockTimes(match.medication.frequency);
}

/** A line's amounts, or its dose as text with the reason why it gets no reminders. */
export function LineDosing({ previewLine, source, today, onEdit }: LineProps): ReactElement {
  const { t } = useTranslation('medicationImport');
  const { formatWeekday, describeFrequency } = useMedicationText();
  const { line, edits, isSelected } = previewLine;
  const { restriction, doseText, weekday } = line;
  const isSchedulable = restriction === null || restriction === 'time_limited';
  const isEndDatePast = edits.endDate !== undefined && edits.endDate < today;
  return (
    <>
      {isSchedulable && <DayPartAmounts amounts={line.amounts} />}
      {!isSchedulable && doseText && <Text weight={700}>{isolateLeftToRight(doseText)}</Text>}
      {weekday !== null && (
        <Column align="flex-start">
          <Badge
            icon="calendar"
            label={t('line.weekly', { weekday: formatWeekday(weekday, 'weekday') })}
          />
        </Column>
      )}
      {restriction && (
        <Text
          variant="caption"
          weight={600}
          color={restriction === 'as_needed' ? 'secondary' : 'warning'}
        >
          {t(`restrictions.${restriction}`)}
        </Text>
      )}
      {isSelected && restriction === 'time_limited' && (
        <DateTimeField
          mode="date"
          label={t('line.endDate')}
          value={edits.endDate ?? null}
          error={isEndDatePast ? t('missing.endDate') : undefined}
          onChange={(endDate) => onEdit({ endDate })}
        />
      )}
      {isSelected &&
        source === 'report' &&
        !keepsSchedule(previewLine) &&
        (restriction === null || (isSchedulable && edits.endDate)) && (
          <Row role="radiogroup" aria-label={line.name} gap={8} isWrapping>
            {(['daily', 'as_needed', 'unscheduled'] as const).map((frequencyType) => (
              <Chip
                key={frequencyType}
                label={describeFrequency({ type: frequencyType })}
                isSelected={frequencyType === (edits.frequencyType ?? 'unscheduled')}
                onPress={() => onEdit({ frequencyType, isSelected: true })}
              />
            ))}
          </Row>
        )}
    </>
  );
}

/** What the tracker holds for a matched line, and the question about a similar one. */
export function LineMatch({ previewLine, source, onEdit }: LineProps): ReactElement | null {
  const { t } = useTranslation('medicationImport');
  const { describeSchedule } = useMedicationText();
  const { match, edits, isSelected } = previewLine;
  if (!match || (match.type === 'duplicate' && source === 'plan')) return null;
  const isSimilar = match.type === 'similar';
  return (
    <>
      {isSimilar && (
        <Text variant="label" color="warning">
          {t('line.similar', {
            name: getMedicationTitle(match.medication.name, match.medication.strength),
          })}
        </Text>
      )}
      <Text variant="caption" color="secondary">
        {t('line.before', { dose: describeSchedule(match.medication) })}
      </Text>
      {isSimilar && isSelected && (
        <Row role="radiogroup" aria-label={previewLine.line.name} gap={8} isWrapping>
          {[true, false].map((isReplacing) => (
            <Chip
              key={String(isReplacing)}
              label={t(isReplacing ? 'line.replace' : 'line.keepBoth')}
              isSelected={edits.isReplacing === isReplacing}
              onPress={() => onEdit({ isReplacing })}
            />
          ))}
        </Row>
      )}
    </>
  );
}
