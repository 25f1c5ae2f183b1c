import type { PropsWithChildren, ReactElement } from 'react';

import { Card, IconTile, Row, Text, type IconName } from '@/components/ui';

interface NoticeCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
}

export function NoticeCard({ icon, title, text, children }: NoticeCardProps): ReactElement {
  return (
    // A keyboard can scroll a page without controls only by moving the focus.
    <Card tabIndex={0}>
      <Row>
        <IconTile name={icon} size={36} />
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
      </Row>
      <Text weight={400}>{text}</Text>
      {children}
    </Card>
  );
}
