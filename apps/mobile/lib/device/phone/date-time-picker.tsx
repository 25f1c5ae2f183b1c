import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { toClockTime, toLocalDate } from '@/lib/dates';
import { LANGUAGES, useLanguage } from '@/lib/i18n';
import { usePalette, useResolvedColorScheme } from '@/lib/theme';

import type { DateTimePickerProps } from '../device.types';

/** A date without a daylight saving change in any time zone, so that every clock time exists. */
const CLOCK_REFERENCE_DATE = '2001-01-15';

/** Android shows a dialog; iOS shows a calendar or a wheel below the field. */
export function PhoneDateTimePicker({
  mode,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  const themeVariant = useResolvedColorScheme();
  const palette = usePalette();
  const { localeTag } = LANGUAGES[useLanguage()];
  const isDate = mode === 'date';
  const date = useMemo(
    () => parseISO(isDate ? value : `${CLOCK_REFERENCE_DATE}T${value}`),
    [isDate, value],
  );

  function handleValueChange(_event: unknown, selectedDate: Date): void {
    if (Platform.OS === 'android' || isDate) onClose();
    onChange(isDate ? toLocalDate(selectedDate) : toClockTime(selectedDate));
  }

  if (Platform.OS === 'android') {
    return (
      <NativeDateTimePicker
        mode={mode}
        value={date}
        is24Hour
        onValueChange={handleValueChange}
        onDismiss={onClose}
      />
    );
  }
  return (
    <NativeDateTimePicker
      mode={mode}
      value={date}
      display={isDate ? 'inline' : 'spinner'}
      locale={`${localeTag}@calendar=gregorian`}
      themeVariant={themeVariant}
      accentColor={palette.primaryText}
      onValueChange={handleValueChange}
    />
  );
}
