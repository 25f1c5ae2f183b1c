import type { ReactElement } from 'react';

import { Field, useInputBoxStyle, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps extends FieldProps {
  valueText: string;
  onPress: () => void;
  icon?: IconName;
  isExpanded?: boolean;
}

/** Looks like an input, and opens a picker or a sheet. */
export function SelectField({
  valueText,
  onPress,
  icon,
  isExpanded = false,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const boxStyle = useInputBoxStyle(isExpanded, Boolean(fieldProps.error));
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        aria-expanded={isExpanded}
        onPress={() => onPress()}
        style={boxStyle}
      >
        {icon && <Icon name={icon} size={18} color="secondary" />}
        <Text variant="rowTitle" weight={500} style={{ flex: 1 }}>
          {valueText}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="secondary" />
      </Touchable>
    </Field>
  );
}
