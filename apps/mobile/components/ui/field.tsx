import type { PropsWithChildren, ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { RADII, usePalette } from '@/lib/theme';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isLabelHidden?: boolean;
}

/** The label above an input, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isLabelHidden,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Column gap={6}>
      {!isLabelHidden && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Row role="alert" gap={6} align="flex-start">
          <Icon name="alert-circle" size={17} color="danger" />
          <Text variant="caption" color="danger">
            {error}
          </Text>
        </Row>
      ) : (
        hint && (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export function useInputBoxStyle(isActive: boolean, hasError: boolean): ViewStyle {
  const palette = usePalette();
  const idleBorderColor = isActive ? palette.primaryText : palette.field;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: hasError ? palette.tones.danger.foreground : idleBorderColor,
    backgroundColor: palette.field,
  };
}
