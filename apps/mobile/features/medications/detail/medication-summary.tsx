import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, CardList, Column, ListRow, Row, Text } from '@/components/ui';
import { useFormatter } from '@/lib/i18n';
import { useIsLargeText } from '@/lib/theme';

import { DosageFormIcon } from '../dosage-form-icon';
import { isolateLabel } from '../isolate-label';
import { getMedicationTitle, joinTexts } from '../medication-text';
import type { Medication } from '../medication.types';
import { hasReminders, isMedicationCurrent } from '../schedule/schedule-rules';
import { useMedicationText } from '../use-medication-text';

interface MedicationSummaryProps {
  medication: Medication;
  today: string;
}

/** A medication's name, schedule and instructions. Reads and writes no data itself. */
export function MedicationSummary({ medication, today }: MedicationSummaryProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDate } = useFormatter();
  const { describeFrequency, formatAmount } = useMedicationText();
  const isLargeText = useIsLargeText();
  const { form, pzn, startDate, endDate, doseText, instructions } = medication;
  const period = endDate
    ? `${formatDate(startDate)} – ${formatDate(endDate)}`
    : t('detail.from', { date: formatDate(startDate) });
  return (
    <Column gap={16}>
      <Row gap={16}>
        {!isLargeText && (
          <DosageFormIcon form={form} colorIndex={medication.colorIndex} size={72} />
        )}
        <Column isFlexible gap={4} align="flex-start">
          <Text role="heading" variant="headline" style={{ maxWidth: '100%' }}>
            {isolateLabel(getMedicationTitle(medication.name, medication.strength))}
          </Text>
          <Text color="secondary" style={{ maxWidth: '100%' }}>
            {joinTexts(
              form !== 'other' && t(`forms.${form}`),
              medication.reason,
              pzn && `PZN ${pzn}`,
            )}
          </Text>
          {!isMedicationCurrent(medication, today) && (
            <Badge tone="neutral" icon="pause" label={t('detail.stopped')} />
          )}
        </Column>
      </Row>
      <CardList>
        <ListRow
          icon="repeat"
          title={describeFrequency(medication.frequency)}
          subtitle={joinTexts(period, !hasReminders(medication) && t('noReminders'))}
        />
        {medication.slots.map(({ id, time, amount }) => (
          <ListRow
            key={id}
            icon="time"
            title={joinTexts(time, formatAmount(amount, medication.unit))}
          />
        ))}
        {doseText ? <ListRow icon="document-text" title={doseText} /> : null}
        {instructions ? <ListRow icon="information-circle" title={instructions} /> : null}
      </CardList>
    </Column>
  );
}
