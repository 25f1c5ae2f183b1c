import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LanguageCode } from '@/lib/i18n';
import { useIsLargeText, type Tone } from '@/lib/theme';

import { Icon, IconTile, type IconName } from './icon';
import { Column } from './layout';
import { SelectionMark, SwitchMark } from './selection-marks';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const MIN_REGULAR_WINDOW_WIDTH = 360;

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'testID'
> {
  title: string;
  subtitle?: string | null;
  titleLanguage?: LanguageCode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleLanguage,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const rowStyle = [styles.row, (isLargeText || isNarrow) && { columnGap: 8 }];
  const hasChevron = onPress && trailing === undefined && !(isLargeText && leading);
  const content = (
    <>
      {leading ??
        (icon && !isLargeText && <IconTile name={icon} tone={tone} size={isNarrow ? 36 : 44} />)}
      <Column gap={2} align="flex-start" style={isLargeText ? styles.wideTexts : styles.texts}>
        <Text variant="rowTitle" language={titleLanguage} style={styles.text}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary" style={styles.text}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="secondary" /> : trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable {...props} onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  );
}

interface ToggleRowProps extends Omit<ListRowProps, 'onPress' | 'role'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...props }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark isOn={value} />}
    />
  );
}

export function CheckboxRow({
  value,
  onChange,
  trailing = null,
  ...props
}: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={<SelectionMark isSelected={value} shape="square" />}
      trailing={trailing}
    />
  );
}

export function RadioRow({
  isSelected,
  ...props
}: ListRowProps & { isSelected: boolean }): ReactElement {
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      trailing={<SelectionMark isSelected={isSelected} />}
    />
  );
}

const styles = StyleSheet.create({
  // A trailing part that leaves the texts less than their basis moves to a line of its own.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    rowGap: 4,
    paddingVertical: 12,
    minHeight: 56,
  },
  texts: { flexGrow: 1, flexBasis: 108 },
  wideTexts: { flexGrow: 1, flexBasis: '62%' },
  text: { maxWidth: '100%' },
});
