import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/lib/device';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      onKeyDown={({ key }) => key === 'Enter' && onClose()}
      style={{
        font: '17px Inter_500',
        minHeight: 44,
        padding: '0 12px',
        borderRadius: 12,
        border: '1px solid grey',
      }}
    />
  );
}
