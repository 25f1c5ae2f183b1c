import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from './field';
import type { IconName } from './icon';
import { OptionSheet, type Option } from './option-sheet';
import { SelectField } from './select-field';

interface OptionFieldProps<Value> extends FieldProps {
  icon?: IconName;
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
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);

  return (
    <>
      <SelectField
        {...fieldProps}
        valueText={
          selected ? [selected.title, selected.subtitle].filter(Boolean).join(' · ') : t('notSet')
        }
        isExpanded={isOpen}
        onPress={() => setIsOpen(true)}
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
