import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, DateTimeField, Icon, Sheet, Text, Touchable } from '@/components/ui';
import { DAY_PARTS } from '@/features/scanning';
import { isolateLeftToRight } from '@/lib/i18n';
import { RADII, usePalette } from '@/lib/theme';

import type { ClockTimes } from './import.types';

interface ClockTimesProps {
  clockTimes: ClockTimes;
  onChange: (clockTimes: ClockTimes) => void;
}

function ClockTimesSheet({
  clockTimes,
  onChange,
  onClose,
}: ClockTimesProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['medicationImport', 'common']);
  const [draft, setDraft] = useState(clockTimes);
  const hasEqualTimes = new Set(Object.values(draft)).size < DAY_PARTS.length;

  function saveDraft(): void {
    onChange(draft);
    onClose();
  }

  return (
    <Sheet
      title={t('times.title')}
      onClose={onClose}
      footer={
        <>
          {hasEqualTimes && <Banner tone="danger" text={t('times.distinct')} />}
          <Button label={t('common:done')} onPress={saveDraft} isDisabled={hasEqualTimes} />
        </>
      }
    >
      {DAY_PARTS.map((dayPart) => (
        <DateTimeField
          key={dayPart}
          mode="time"
          label={t(`dayParts.${dayPart}`)}
          value={draft[dayPart]}
          onChange={(time) => setDraft({ ...draft, [dayPart]: time })}
        />
      ))}
    </Sheet>
  );
}

/** The clock times of the four parts of the day, which a plan does not give. */
export function ClockTimesRow(props: ClockTimesProps): ReactElement {
  const { t } = useTranslation('medicationImport');
  const backgroundColor = usePalette().tones.primary.background;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const timesText = DAY_PARTS.map((dayPart) => props.clockTimes[dayPart]).join(' · ');
  return (
    <>
      <Touchable
        aria-label={`${t('times.title')}: ${timesText}`}
        style={[styles.row, { backgroundColor }]}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name="alarm" color="primary" />
        <Text variant="label" style={styles.times}>
          {isolateLeftToRight(timesText)}
        </Text>
        <Text weight={700} color="primary">
          {t('times.change')}
        </Text>
      </Touchable>
      {isSheetOpen && <ClockTimesSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: RADII.control,
  },
  times: { flex: 1 },
});
