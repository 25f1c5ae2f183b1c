import type { ReactElement } from 'react';
import { View, type FlexAlignType, type ViewProps, type ViewStyle } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 0,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: LayoutProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap, alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  gap = 12,
  align = 'center',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, isWrapping && { flexWrap: 'wrap' }, style]}
    />
  );
}
