import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/lib/i18n';
import { RADII, usePalette } from '@/lib/theme';

import { getMonthRange, isInRange, listWeeks, toWeekStartDay } from './month-rules';

const MAX_FONT_SCALE = 1.4;

interface DayCellProps {
  localDate: string;
  label: string;
  hasAppointments: boolean;
  hasDoses: boolean;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (localDate: string) => void;
}

function DayCell({
  localDate,
  label,
  hasAppointments,
  hasDoses,
  isSelected,
  isToday,
  onSelect,
}: DayCellProps): ReactElement {
  const palette = usePalette();
  const idleTextColor = isToday ? 'primary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onSelect(localDate)}
      style={[
        styles.cell,
        isToday && { backgroundColor: palette.tones.primary.background },
        isSelected && { backgroundColor: palette.primaryFill },
      ]}
    >
      <Text
        variant="rowTitle"
        weight={isSelected || isToday ? 700 : 600}
        color={isSelected ? 'onPrimary' : idleTextColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {Number(localDate.slice(-2))}
      </Text>
      <Row gap={3} style={styles.marks}>
        {hasAppointments && (
          <View
            style={[
              styles.appointmentMark,
              { backgroundColor: isSelected ? palette.onPrimary : palette.primaryText },
            ]}
          />
        )}
        {hasDoses && (
          <View
            style={[
              styles.doseMark,
              { backgroundColor: isSelected ? palette.onPrimary : palette.controlBorder },
            ]}
          />
        )}
      </Row>
    </Touchable>
  );
}

interface MonthGridProps {
  selectedDate: string;
  today: string;
  /** One element per appointment. */
  appointmentDates: string[];
  doseDates: string[];
  onSelect: (localDate: string) => void;
}

export function MonthGrid({
  selectedDate,
  today,
  appointmentDates,
  doseDates,
  onSelect,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation(['calendar', 'sharing']);
  const { formatDate } = useFormatter();
  const month = getMonthRange(selectedDate);
  const weeks = listWeeks(month, toWeekStartDay(getCalendars()[0].firstWeekday));

  function renderDay(localDate: string): ReactElement {
    if (!isInRange(localDate, month)) return <View key={localDate} style={styles.column} />;
    const appointmentCount = appointmentDates.filter((date) => date === localDate).length;
    const hasDoses = doseDates.includes(localDate);
    const labelParts = [
      formatDate(localDate, 'weekdayDayMonth'),
      localDate === today && t('today'),
      appointmentCount > 0 && t('appointments', { count: appointmentCount }),
      hasDoses && t('sharing:categories.meds'),
    ];
    return (
      <DayCell
        key={localDate}
        localDate={localDate}
        label={labelParts.filter(Boolean).join(', ')}
        hasAppointments={appointmentCount > 0}
        hasDoses={hasDoses}
        isSelected={localDate === selectedDate}
        isToday={localDate === today}
        onSelect={onSelect}
      />
    );
  }

  return (
    <Column role="radiogroup" aria-label={formatDate(selectedDate, 'monthYear')}>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {weeks[0]?.map((localDate) => (
          <Text
            key={localDate}
            variant="caption"
            weight={600}
            color="secondary"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.column}
          >
            {formatDate(localDate, 'narrowWeekday')}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap={0}>
          {week.map(renderDay)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingVertical: 6 },
  column: { flex: 1 },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: 1,
    paddingTop: 4,
    borderRadius: RADII.tile,
  },
  marks: { height: 5 },
  appointmentMark: { width: 12, height: 5, borderRadius: RADII.full },
  doseMark: { width: 4, height: 4, borderRadius: RADII.full },
});
