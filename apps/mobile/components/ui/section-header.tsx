import type { ReactElement, ReactNode } from 'react';

import { Row } from './layout';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  variant?: 'title' | 'section';
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  variant = 'section',
  trailing,
}: SectionHeaderProps): ReactElement {
  return (
    <Row isWrapping justify="space-between" gap={8}>
      <Text role="heading" variant={variant} style={{ maxWidth: '100%' }}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}
