import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { CARD_SHADOW, RADII, usePalette } from '@/lib/theme';

import { RowTransition } from './row-transition';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: palette.card, borderColor: palette.hairline }, style]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: usePalette().hairline }} />;
}

/** A card of rows with a divider between each two. Rows that come or go later fade. */
export function CardList({ children, style, ...props }: ViewProps): ReactElement {
  return (
    <Card {...props} style={[styles.list, style]}>
      <LayoutAnimationConfig skipEntering skipExiting>
        {Children.toArray(children).map((child, index) => (
          <RowTransition key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Divider />}
            {child}
          </RowTransition>
        ))}
      </LayoutAnimationConfig>
    </Card>
  );
}

interface CardListItemProps extends PropsWithChildren {
  index: number;
  itemCount: number;
}

/** One row of a virtualized list that looks like a `CardList`. */
export function CardListItem({ index, itemCount, children }: CardListItemProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.firstItem,
        index === itemCount - 1 && styles.lastItem,
        { backgroundColor: palette.card, borderColor: palette.hairline },
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, padding: 16, gap: 12, boxShadow: CARD_SHADOW },
  list: { paddingVertical: 2, gap: 0 },
  item: { borderLeftWidth: 1, borderRightWidth: 1, paddingHorizontal: 16 },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
