import type { PropsWithChildren, ReactElement } from 'react';

import { Card, IconTile, Row, Text, type IconName } from '@/components/ui';

interface NoticeCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
}

export function NoticeCard({ icon, title, text, children }: NoticeCardProps): ReactElement {
  return (
    <Card>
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
