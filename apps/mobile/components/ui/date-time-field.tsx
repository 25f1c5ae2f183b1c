import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { toClockTime, toLocalDate } from '@/lib/dates';
import { useDependencies } from '@/lib/dependencies';
import { useFormatter } from '@/lib/i18n';

import type { FieldProps } from './field';
import { Column } from './layout';
import { SelectField } from './select-field';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm`, by `mode`. */
  value: string | null;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { DateTimePicker } = useDependencies().device;
  const [isExpanded, setIsExpanded] = useState(false);
  const isDate = mode === 'date';
  const valueText = value !== null && isDate ? formatDate(value) : value;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <Column gap={8}>
      <SelectField
        {...fieldProps}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        valueText={valueText ?? t('notSet')}
        isExpanded={isExpanded}
        onPress={togglePicker}
      />
      {isExpanded && (
        <DateTimePicker
          mode={mode}
          label={fieldProps.label}
          value={value ?? (isDate ? toLocalDate : toClockTime)(new Date())}
          onChange={onChange}
          onClose={() => setIsExpanded(false)}
        />
      )}
    </Column>
  );
}
