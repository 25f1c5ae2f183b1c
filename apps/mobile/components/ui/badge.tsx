import type { ReactElement } from 'react';

import { RADII, useIsLargeText, usePalette, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  const backgroundColor = usePalette().tones[tone].background;
  const isLargeText = useIsLargeText();
  return (
    <Row
      gap={4}
      style={{
        backgroundColor,
        borderRadius: RADII.control,
        paddingHorizontal: 10,
        paddingVertical: 4,
        flexShrink: 1,
        maxWidth: '100%',
      }}
    >
      {icon && <Icon name={icon} size={isLargeText ? 22 : 14} color={tone} />}
      <Text variant="caption" weight={700} color={tone}>
        {label}
      </Text>
    </Row>
  );
}
