import type { ReactElement } from 'react';

import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@/lib/i18n';

import { CardList } from './card';
import { ListRow, RadioRow, type ListRowProps } from './list-row';
import { Sheet, type SheetProps } from './sheet';

export interface Option<Value> extends Omit<ListRowProps, 'onPress'> {
  value: Value;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** Selects one of `options` and closes. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <CardList role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <RadioRow
            key={String(optionValue)}
            {...rowProps}
            isSelected={optionValue === value}
            onPress={() => {
              sheetProps.onClose();
              onSelect(optionValue);
            }}
          />
        ))}
      </CardList>
      {children}
    </Sheet>
  );
}

export const LANGUAGE_OPTIONS: Option<LanguageCode>[] = LANGUAGE_CODES.map((code) => ({
  value: code,
  title: LANGUAGES[code].nativeName,
  titleLanguage: code,
}));

export interface MenuAction extends ListRowProps {
  onPress: () => void;
}

/** Closes, then runs the chosen action. */
export function MenuSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: MenuAction[] }): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <CardList>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            trailing={null}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
