import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { toClockTime, toLocalDate } from '@/lib/dates';
import { LANGUAGES, useLanguage } from '@/lib/i18n';
import { usePalette, useResolvedColorScheme } from '@/lib/theme';

import type { DateTimePickerProps } from '../device.types';

type Mode = DateTimePickerProps['mode'];

/** A date without a daylight saving change in any time zone, so that every clock time exists. */
const CLOCK_REFERENCE_DATE = '2001-01-15';

function parseValue(mode: Mode, value: string): Date {
  return parseISO(mode === 'date' ? value : `${CLOCK_REFERENCE_DATE}T${value}`);
}

function formatValue(mode: Mode, date: Date): string {
  return mode === 'date' ? toLocalDate(date) : toClockTime(date);
}

/** The library's component reopens the dialog, and resets its selection, on a parent's render. */
function AndroidDialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      is24Hour: true,
      onValueChange: (_event, date) => {
        onClose();
        onChange(formatValue(mode, date));
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** Stays open after a change, since the calendar also reports each step of its year wheel. */
function IosInlinePicker({ mode, value, onChange }: DateTimePickerProps): ReactElement {
  const themeVariant = useResolvedColorScheme();
  const palette = usePalette();
  const { localeTag } = LANGUAGES[useLanguage()];

  // A tap on the preselected value raises no event, so an empty field could not take that value.
  const commitInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => void commitInitialValue(), []);

  return (
    <NativeDateTimePicker
      mode={mode}
      value={parseValue(mode, value)}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={`${localeTag}@calendar=gregorian;numbers=latn`}
      themeVariant={themeVariant}
      accentColor={palette.primaryText}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
    />
  );
}

export const PhoneDateTimePicker =
  Platform.OS === 'android' ? AndroidDialogPicker : IosInlinePicker;
