import type { PropsWithChildren, ReactElement } from 'react';

import { CardList, Column, Overline } from '@/components/ui';

export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap={8}>
      <Overline role="heading">{title}</Overline>
      <CardList>{children}</CardList>
    </Column>
  );
}
