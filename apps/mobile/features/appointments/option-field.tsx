import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import {
  OptionSheet,
  SelectField,
  type FieldProps,
  type IconName,
  type Option,
} from '@/components/ui';

interface OptionFieldProps<Value> extends FieldProps {
  icon: IconName;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A `SelectField` that opens an `OptionSheet`. */
export function OptionField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.title ?? ''}
        onPress={openSheet}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
